import { buildMySugrCsv } from '../../../test/fakes/exportFiles';
import { parseTestFile } from '../../../test/support/parseTestFile';

const parseRow = (row: Parameters<typeof buildMySugrCsv>[0][number]) =>
  parseTestFile(buildMySugrCsv([row]));

describe('mySugr importer', () => {
  it('reads glucose as a finger prick, never as a sensor reading', async () => {
    const { readings, entryValues } = await parseRow({ glucose: 110 });
    expect([readings, entryValues]).toMatchObject([[], [{ type: 'glucose', context: null }]]);
  });

  it.each([
    ['Before the meal,Lunch', 'beforeMeal'],
    ['Efter måltidet', 'afterMeal'],
    ['Før måltidet,Fastende', 'fasting'],
    ['Bedtime', 'bedtime'],
  ])('reads the tags "%s" as %s', async (tags, context) => {
    expect((await parseRow({ glucose: 110, tags })).entryValues).toMatchObject([{ context }]);
  });

  it.each([
    [{ basal: 12 }, [{ kind: 'basal', units: 12 }]],
    [{ pen: 5 }, [{ kind: 'bolus', units: 5 }]],
    [{ pen: 6, meal: 5, correction: 1 }, [{ units: 5 }, { kind: 'correction', units: 1 }]],
    [{ carbs: 40, food: 'Soup' }, [{ carbsG: 40, foodName: 'Soup' }]],
    [{ activity: 30, steps: '4,200' }, [{ activityMin: 30, steps: 4200 }]],
    [{ bloodPressure: '124 / 70' }, [{ systolic: 124, diastolic: 70 }]],
    [{ weight: 165 }, [{ weightKg: expect.closeTo(74.84, 2) }]],
    [{ a1c: '8.0%' }, [{ type: 'labA1c', percent: 8 }]],
    [{ ketones: '0,4' }, [{ ketonesMmol: 0.4 }]],
    [
      { medication: 'Metformin, Ramipril 2,5' },
      [{ medicationName: 'Metformin', dose: null }, { medicationName: 'Ramipril 2,5' }],
    ],
  ])('reads the cells %j', async (row, expectedValues) => {
    expect((await parseRow(row)).entryValues).toMatchObject(expectedValues);
  });

  it('attaches the note to the first entry of its row only', async () => {
    const { entries } = await parseRow({ glucose: 110, meal: 4, note: 'Tired' });
    expect(entries.map(({ note }) => note)).toEqual(['Tired', '']);
  });

  it('keeps the text of a row without values as a note', async () => {
    const { entries } = await parseRow({ food: 'Soup', note: 'Tired' });
    expect(entries).toMatchObject([{ values: { type: 'note' }, note: 'Soup\nTired' }]);
  });

  it('reports a pen total that differs from its parts', async () => {
    expect((await parseRow({ pen: 8, meal: 5 })).skipCounts).toEqual({ conflictingDose: 1 });
  });

  it('keeps the other values of a row with one unreadable cell', async () => {
    const { entryValues, skipCounts } = await parseRow({ glucose: '1..0', meal: 4 });
    expect([entryValues, skipCounts]).toMatchObject([[{ units: 4 }], { unreadableValue: 1 }]);
  });

  it('does not read carbohydrate exchanges as grams', async () => {
    const text = buildMySugrCsv([{ carbs: 4 }]).replace('Grams, Factor 1', 'Exchanges, Factor 12');
    const { entries, skipCounts } = await parseTestFile(text);
    expect([entries, skipCounts]).toEqual([[], { notGrams: 1 }]);
  });

  it('converts HbA1c from mmol/mol without changing the glucose unit', async () => {
    const text = buildMySugrCsv([{ a1c: 53 }]).replace('(Percent)', '(mmol/mol)');
    expect(await parseTestFile(text)).toMatchObject({
      unit: 'mgdl',
      entryValues: [{ percent: expect.closeTo(7, 1) }],
    });
  });
});
