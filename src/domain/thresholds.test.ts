import fc from 'fast-check';

import { BRITISH_LOCALE } from '../../test/fakes/createFakeAdapters';
import { Formatter } from './formatter';
import { DEFAULT_PROFILE_SETTINGS } from './profile';
import {
  createThresholdsSchema,
  formatThresholds,
  type Thresholds,
  type ThresholdTexts,
} from './thresholds';
import { convertMgdlToMmol, roundToMgdl, type GlucoseUnit } from './units';

function submitTexts(
  unit: GlucoseUnit,
  changes: Partial<ThresholdTexts>,
  stored: Thresholds = DEFAULT_PROFILE_SETTINGS,
) {
  const formatter = new Formatter(BRITISH_LOCALE, { ...DEFAULT_PROFILE_SETTINGS, unit });
  const texts = { ...formatThresholds(stored, formatter), ...changes };
  return createThresholdsSchema(stored, formatter).safeParse(texts);
}

function listErrors(unit: GlucoseUnit, changes: Partial<ThresholdTexts>): string[] {
  const issues = submitTexts(unit, changes).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join()}: ${message}`);
}

const createMmolArbitrary = (min: number, max: number) =>
  fc.integer({ min, max }).map(convertMgdlToMmol);

describe('createThresholdsSchema', () => {
  it.each(['mmol', 'mgdl'] as const)('keeps unedited values exactly in %s', (unit) => {
    const storedArbitrary = fc.record({
      targetLowMmol: createMmolArbitrary(54, 107),
      targetHighMmol: createMmolArbitrary(108, 250),
      alertLowMmol: createMmolArbitrary(54, 107),
      alertHighMmol: createMmolArbitrary(108, 400),
    });
    fc.assert(
      fc.property(storedArbitrary, (stored) => {
        expect(submitTexts(unit, {}, stored).data).toEqual(stored);
      }),
      { seed: 1 },
    );
  });

  it('keeps the default of 3.9 when it is saved as 70 mg/dL', () => {
    expect(submitTexts('mgdl', { alertLowMmol: '70' }).data?.alertLowMmol).toBe(3.9);
  });

  it('stores every accepted mg/dL integer so that it reads back unchanged', () => {
    for (let valueMgdl = 108; valueMgdl <= 400; valueMgdl++) {
      const { data } = submitTexts('mgdl', { alertHighMmol: String(valueMgdl) });
      expect(data && roundToMgdl(data.alertHighMmol)).toBe(valueMgdl);
    }
  });

  it('accepts a decimal comma', () => {
    expect(submitTexts('mmol', { targetLowMmol: '4,2' }).data?.targetLowMmol).toBe(4.2);
  });

  it('accepts the limits that its messages state', () => {
    const changes = {
      targetLowMmol: '3.0',
      targetHighMmol: '13.9',
      alertLowMmol: '8.0',
      alertHighMmol: '22.2',
    };
    expect(listErrors('mmol', changes)).toEqual([]);
  });

  it.each(['', '-4', '1e1', '4..2', '2.9', '8.1'])('rejects a low alert of "%s"', (text) => {
    expect(listErrors('mmol', { alertLowMmol: text })).toEqual([
      'alertLowMmol: Enter a value between 3.0 and 8.0 mmol/L',
    ]);
  });

  it('rejects a mmol/L value typed into a mg/dL field', () => {
    expect(listErrors('mgdl', { alertLowMmol: '3.9' })).toEqual([
      'alertLowMmol: Enter a whole number between 54 and 144 mg/dL',
    ]);
  });

  it.each([
    ['mmol', '4.25', 'Use at most one decimal'],
    ['mgdl', '75.5', 'Enter a whole number between 54 and 144 mg/dL'],
  ] as const)('rejects more digits than %s displays', (unit, text, expectedMessage) => {
    expect(listErrors(unit, { alertLowMmol: text })).toEqual([`alertLowMmol: ${expectedMessage}`]);
  });

  it.each([
    [{ targetLowMmol: '7', targetHighMmol: '7' }, 'targetHighMmol: Must be above the lower target'],
    [{ alertLowMmol: '7', targetHighMmol: '7' }, 'targetHighMmol: Must be above the low alert'],
    [{ alertLowMmol: '7', alertHighMmol: '7' }, 'alertHighMmol: Must be above the low alert'],
    [{ targetLowMmol: '7', alertHighMmol: '7' }, 'alertHighMmol: Must be above the lower target'],
  ])('rejects the pair %j', (changes, expectedError) => {
    expect(listErrors('mmol', changes)).toEqual([expectedError]);
  });

  it('accepts a low alert inside the target range', () => {
    expect(listErrors('mmol', { alertLowMmol: '4.5' })).toEqual([]);
  });
});
