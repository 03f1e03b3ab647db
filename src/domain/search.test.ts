import { buildEntry } from '../../test/fakes/builders';
import { createEntryMatcher, normalizeSearchText } from './search';

describe('normalizeSearchText', () => {
  it.each([
    ['Crème Brûlée', 'creme brulee'],
    ['Cre\u0300me', 'creme'],
    ['Smørrebrød', 'smorrebrod'],
    ['Weißbrot', 'weissbrot'],
    ['İrmik', 'irmik'],
    ['Shepherd’s pie', "shepherd's pie"],
  ])('converts %s to %s', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});

describe('createEntryMatcher', () => {
  it.each([
    ['a food', buildEntry('meal', { foodName: 'Müsli' }), 'MUSLI'],
    ['an insulin', buildEntry('insulin', { insulinName: 'NovoRapid' }), 'rapid'],
    ['a medication', buildEntry('medication', { medicationName: 'Metformin' }), 'métf'],
    ['a note', buildEntry('weight', { note: 'At the café' }), 'cafe'],
  ])('matches %s', (_description, entry, searchText) => {
    expect(createEntryMatcher(searchText)(entry)).toBe(true);
  });

  it('matches words in any order across the name and the note', () => {
    const entry = buildEntry('meal', { foodName: 'Pizza', note: 'Birthday party' });

    expect(createEntryMatcher('party  pizza')(entry)).toBe(true);
  });

  it('requires every word', () => {
    expect(createEntryMatcher('pizza party')(buildEntry('meal', { foodName: 'Pizza' }))).toBe(
      false,
    );
  });

  it('treats pattern characters as text', () => {
    expect(createEntryMatcher('.*')(buildEntry('note', { note: 'Slept badly' }))).toBe(false);
  });
});
