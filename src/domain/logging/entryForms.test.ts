import { BRITISH_LOCALE } from '../../../test/fakes/createFakeAdapters';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../../test/fakes/FakeClock';
import { Formatter } from '../formatter';
import { DEFAULT_PROFILE_SETTINGS, type ProfileSettings } from '../profile';
import { MINUTE_MS } from '../time';
import { createAmountRules } from './amountRules';
import { createEntrySchema } from './entryForms';
import { EMPTY_FORM_VALUES, type EntryFormValues } from './formValues';

type Fields = Partial<EntryFormValues>;

function parseForm(
  fields: Fields,
  settings: Partial<ProfileSettings> = {},
  locale = BRITISH_LOCALE,
) {
  const rules = createAmountRules(
    new Formatter(locale, { ...DEFAULT_PROFILE_SETTINGS, ...settings }),
  );
  const values = { ...EMPTY_FORM_VALUES, ...fields };
  const context = { rules, linked: {}, foods: [], medications: [] };
  return createEntrySchema(values.type, context, NOW_MS).safeParse(values);
}

function listMessages(...parameters: Parameters<typeof parseForm>): string[] {
  return parseForm(...parameters).error?.issues.map(({ message }) => message) ?? [];
}

const PRESSURE: Fields = { type: 'bloodPressure', systolic: '200', diastolic: '50' };

type LimitCase = [string, Fields, Partial<ProfileSettings>, keyof Fields, string[], string[]];

describe.each<LimitCase>([
  ['glucose in mmol/L', { type: 'glucose' }, {}, 'glucose', ['1', '33.3'], ['0.9', '33.4']],
  [
    'glucose in mg/dL',
    { type: 'glucose' },
    { unit: 'mgdl' },
    'glucose',
    ['18', '600'],
    ['17', '601', '22.5'],
  ],
  ['insulin', { type: 'insulin' }, {}, 'units', ['0.5', '100'], ['0', '100.5', '4.2']],
  ['carbohydrates', { type: 'meal' }, {}, 'carbsG', ['0', '500'], ['500.1']],
  ['the bolus of a meal', { type: 'meal', carbsG: '40' }, {}, 'units', ['', '0.5'], ['0', '4.2']],
  ['the finger prick of a meal', { type: 'meal', carbsG: '40' }, {}, 'glucose', ['', '1'], ['62']],
  ['systolic pressure', PRESSURE, {}, 'systolic', ['60', '260'], ['59', '261']],
  ['diastolic pressure', PRESSURE, {}, 'diastolic', ['30', '160'], ['29', '161']],
  ['weight in kg', { type: 'weight' }, {}, 'weight', ['2', '300'], ['1.9', '300.1']],
  [
    'weight in lb',
    { type: 'weight' },
    { weightUnit: 'lb' },
    'weight',
    ['4.5', '661.3'],
    ['4.4', '661.4'],
  ],
  ['heart rate', { type: 'heartRate' }, {}, 'bpm', ['25', '250'], ['24', '251', '60.5']],
  ['HbA1c in percent', { type: 'labA1c' }, {}, 'a1c', ['3', '20'], ['2.9', '20.1']],
  [
    'HbA1c in mmol/mol',
    { type: 'labA1c' },
    { a1cUnit: 'mmolMol' },
    'a1c',
    ['10', '195'],
    ['7.4', '196'],
  ],
  ['ketones', { type: 'ketones' }, {}, 'ketones', ['0', '10'], ['10.1']],
  ['activity', { type: 'activity' }, {}, 'activityMin', ['1', '1440'], ['', '0', '1441']],
])('%s', (_title, fields, settings, name, acceptedTexts, rejectedTexts) => {
  it.each(acceptedTexts)('accepts "%s"', (text) => {
    expect(listMessages({ ...fields, [name]: text }, settings)).toEqual([]);
  });

  it.each(rejectedTexts)('rejects "%s" at that field', (text) => {
    const { error } = parseForm({ ...fields, [name]: text }, settings);
    expect(error?.issues.map(({ path }) => path)).toEqual([[name]]);
  });
});

it('states the limits in the unit and decimal separator of the user', () => {
  const germanLocale = { ...BRITISH_LOCALE, decimalSeparator: ',', groupingSeparator: '.' };
  expect(listMessages({ type: 'glucose', glucose: '0,5' }, {}, germanLocale)).toEqual([
    'Enter a value between 1,0 and 33,3 mmol/L',
  ]);
  expect(listMessages({ type: 'glucose', glucose: '6' }, { unit: 'mgdl' })).toEqual([
    'Enter a whole number between 18 and 600 mg/dL',
  ]);
});

it('rejects a diastolic pressure that is not below the systolic one', () => {
  expect(listMessages({ ...PRESSURE, systolic: '90', diastolic: '90' })).toEqual([
    'Diastolic must be lower than systolic',
  ]);
});

it.each(['1,000', '١٫٠٠٠'])('rejects "%s" instead of storing a dose of 1', (dose) => {
  expect(listMessages({ type: 'medication', medicationName: 'Metformin', dose })).toEqual([
    'Leave out the thousands separator, or use fewer decimals',
  ]);
});

// 3.85 would be displayed as 3.9 and classified as below 3.9.
it('rejects a glucose value with more decimals than are displayed', () => {
  expect(listMessages({ type: 'glucose', glucose: '3.85' })).toEqual(['Use at most one decimal']);
});

it('states a limit without the thousands separator that it rejects', () => {
  expect(listMessages({ carbsG: '10', kcal: '6000' })).toEqual([
    'Enter a value between 0 and 5000 kcal',
  ]);
});

it('accepts three decimals below 1', () => {
  const { data } = parseForm({ type: 'medication', medicationName: 'Digoxin', dose: '0.125' });
  expect(data?.values).toMatchObject({ dose: 0.125 });
});

it('accepts a time up to five minutes ahead and no later', () => {
  const timeMs = NOW_MS + 5 * MINUTE_MS;
  expect(listMessages({ carbsG: '10', timeMs })).toEqual([]);
  expect(listMessages({ carbsG: '10', timeMs: timeMs + 1 })).toEqual([
    'Choose a time that is not in the future',
  ]);
});

it('requires text in a free-standing note', () => {
  expect(listMessages({ type: 'note', note: '  ' })).toEqual(['Write a note']);
});

it('trims the text of a note', () => {
  expect(parseForm({ type: 'note', note: ' Unwell\n' }).data?.note).toBe('Unwell');
});

it.each([
  ['belowRange', 1.1],
  ['aboveRange', 33.3],
] as const)(
  'stores a meter message as %s with its limit, ignoring typed text',
  (flag, limitMmol) => {
    expect(
      parseForm({ type: 'glucose', glucoseFlag: flag, glucose: '99' }).data?.values,
    ).toMatchObject({
      glucose: { flag, valueMmol: null, rangeLimitMmol: expect.closeTo(limitMmol, 1) },
    });
  },
);

it('asks for a name and a portion before a meal becomes a saved food', () => {
  const { error } = parseForm({ carbsG: '40', shouldAddToList: true });
  expect(error?.issues.map(({ path }) => path[0])).toEqual(['foodName', 'portionG']);
});

it('rejects a saved food whose portion weighs less than its carbohydrates', () => {
  expect(
    listMessages({ carbsG: '40', foodName: 'Toast', portionG: '30', shouldAddToList: true }),
  ).toEqual(['A portion cannot weigh less than its carbs']);
});
