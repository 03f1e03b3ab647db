import { getDefaultEntryType, listQuickActions } from './loggingProfile';

describe.each([
  [1, true, true, 'meal', ['meal', 'correction', 'basal']],
  [1, true, false, 'meal', ['glucose', 'meal', 'basal']],
  [2, true, true, 'meal', ['meal', 'basal', 'weight']],
  [2, true, false, 'meal', ['glucose', 'meal', 'basal']],
  [2, false, true, 'meal', ['meal', 'activity', 'weight']],
  [2, false, false, 'glucose', ['glucose', 'meal', 'weight']],
] as const)(
  'type %d, insulin %s, sensor %s',
  (diabetesType, usesInsulin, usesSensor, expectedType, expectedActions) => {
    const profile = { diabetesType, usesInsulin, usesSensor };

    it(`opens the ${expectedType} form`, () => {
      expect(getDefaultEntryType(profile)).toBe(expectedType);
    });

    it(`offers ${expectedActions.join(', ')}`, () => {
      expect(listQuickActions(profile)).toEqual(expectedActions);
    });
  },
);
