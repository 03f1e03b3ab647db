/** Sizes are in points. */
export interface Paper {
  name: 'A4' | 'Letter';
  width: number;
  height: number;
  margin: number;
}

const A4: Paper = { name: 'A4', width: 595, height: 842, margin: 36 };
const LETTER: Paper = { name: 'Letter', width: 612, height: 792, margin: 36 };
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function selectPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
