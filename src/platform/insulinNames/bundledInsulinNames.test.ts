import { BundledInsulinNames } from './bundledInsulinNames';

const insulinNames = new BundledInsulinNames();

async function searchNames(query: string): Promise<string[]> {
  return (await insulinNames.searchInsulins(query)).map(({ name }) => name);
}

describe('BundledInsulinNames', () => {
  it('returns the name, code and kind of a match', async () => {
    expect(await insulinNames.searchInsulins('Tresiba')).toEqual([
      { name: 'Tresiba', rxcui: '1670012', kind: 'long' },
    ]);
  });

  it('ignores case and spaces', async () => {
    expect(await searchNames('NOVO rapid')).toEqual(['NovoRapid']);
  });

  it('lists matches by name before matches by ingredient', async () => {
    expect(await searchNames('glulisine')).toEqual(['Insulin glulisine', 'Apidra']);
  });

  it.each(['', ' ', 'metformin'])('returns no match for "%s"', async (query) => {
    expect(await searchNames(query)).toEqual([]);
  });
});
