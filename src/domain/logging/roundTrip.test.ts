import fc from 'fast-check';

import { buildEntry } from '../../../test/fakes/builders';
import { BRITISH_LOCALE } from '../../../test/fakes/createFakeAdapters';
import { DEFAULT_TEST_TIME_MS as NOW_MS, FakeClock } from '../../../test/fakes/FakeClock';
import type { Entry } from '../entries';
import { Formatter } from '../formatter';
import { createGlucoseValue } from '../glucose';
import { createAmountRules, createAmountSchema } from './amountRules';
import { planEntryEdit } from './entryEdit';
import { createEntrySchema, readEntryFields } from './entryForms';
import { calculatePortion, deriveFood } from './foods';
import { EMPTY_FORM_VALUES } from './formValues';

const rulesArbitrary = fc
  .record({
    decimalSeparator: fc.constantFrom('.', ','),
    unit: fc.constantFrom('mmol', 'mgdl'),
    weightUnit: fc.constantFrom('kg', 'lb'),
    a1cUnit: fc.constantFrom('percent', 'mmolMol'),
  })
  .map(({ decimalSeparator, ...units }) =>
    createAmountRules(new Formatter({ ...BRITISH_LOCALE, decimalSeparator }, units)),
  );

// Imported values are unrounded and may lie outside the limits of manual entry.
const amount = fc.double({ min: 0.001, max: 5000, noNaN: true });
const optionalAmount = fc.option(amount);
const flag = fc.constantFrom('normal', 'belowRange', 'aboveRange');

const entryArbitrary: fc.Arbitrary<Entry> = fc.oneof(
  fc
    .record({
      carbsG: amount,
      kcal: optionalAmount,
      proteinG: optionalAmount,
      fatG: optionalAmount,
      isLowTreatment: fc.boolean(),
    })
    .map((values) => buildEntry('meal', values)),
  fc
    .tuple(amount, flag)
    .map((value) => buildEntry('glucose', { glucose: createGlucoseValue(...value) })),
  amount.map((units) => buildEntry('insulin', { units, insulinName: 'Pump', mealId: 'meal' })),
  optionalAmount.map((dose) => buildEntry('medication', { dose })),
  amount.map((diastolic) => buildEntry('bloodPressure', { systolic: diastolic + 40, diastolic })),
  amount.map((weightKg) => buildEntry('weight', { weightKg })),
  amount.map((bpm) => buildEntry('heartRate', { bpm })),
  fc
    .record({ activityMin: optionalAmount, steps: amount })
    .map((values) => buildEntry('activity', values)),
  amount.map((percent) => buildEntry('labA1c', { percent })),
  amount.map((ketonesMmol) => buildEntry('ketones', { ketonesMmol })),
  fc.constant(buildEntry('note', { note: ' Unwell\n' })),
);

it('writes nothing when any entry is opened and saved, in any unit, locale and time zone', () => {
  const clock = new FakeClock(NOW_MS, 'America/Los_Angeles');
  fc.assert(
    fc.property(rulesArbitrary, entryArbitrary, (rules, storedEntry) => {
      const context = { rules, linked: {}, foods: [], medications: [] };
      const values = {
        ...EMPTY_FORM_VALUES,
        ...readEntryFields(storedEntry, context),
        timeMs: storedEntry.timeMs,
      };
      const submission = createEntrySchema(storedEntry.type, context, NOW_MS, storedEntry).parse(
        values,
      );
      const newFields = { entry: storedEntry, bolus: storedEntry, fingerPrick: storedEntry };
      const draft = { storedEntry, linked: {}, newFields, newItemId: 'item' };

      expect(planEntryEdit(draft, submission, NOW_MS, clock)).toEqual({ saved: [], removed: [] });
    }),
    { numRuns: 1000 },
  );
});

it.each([
  ['weight', 5, 300],
  ['insulin', 1, 100],
  ['carbs', 0, 500],
  ['a1c', 10, 20],
  ['glucose', 18, 33],
] as const)('shows a typed %s amount as the same number', (name, min, max) => {
  fc.assert(
    fc.property(rulesArbitrary, fc.integer({ min, max }), (rules, typedValue) => {
      const storedValue = createAmountSchema(rules[name]).parse(String(typedValue));
      expect(Number(rules[name].formatInput(storedValue).replace(',', '.'))).toBe(typedValue);
    }),
  );
});

it('reproduces a meal from the food that was derived from it', () => {
  const tenths = fc.integer({ min: 0, max: 5000 }).map((count) => count / 10);
  const nutritionArbitrary = fc.record({
    carbsG: tenths,
    kcal: fc.option(tenths),
    proteinG: fc.option(tenths),
    fatG: fc.option(tenths),
  });
  fc.assert(
    fc.property(nutritionArbitrary, fc.integer({ min: 1, max: 2000 }), (nutrition, portionG) => {
      expect(calculatePortion(deriveFood('Food', portionG, nutrition))).toEqual(nutrition);
    }),
  );
});
