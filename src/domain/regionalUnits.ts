import type { ProfileSettings } from './profile';

/** ISO 3166 codes of the regions whose meters usually show mmol/L. */
const MMOL_REGION_CODES =
  'AU BG BY CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MT MY NL NO NZ RS RU SE SG SI SK UA VN ZA';

/** The units that onboarding preselects. The user confirms or changes them. */
export function getRegionalUnits(
  regionCode: string | null,
): Pick<ProfileSettings, 'unit' | 'weightUnit'> {
  const usesMmol = regionCode === null || MMOL_REGION_CODES.split(' ').includes(regionCode);
  return { unit: usesMmol ? 'mmol' : 'mgdl', weightUnit: regionCode === 'US' ? 'lb' : 'kg' };
}
