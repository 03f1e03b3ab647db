import { classifyGlucose, createGlucoseValue } from './glucose';
import { DEFAULT_PROFILE_SETTINGS, getTargetRange } from './profile';
import { convertMgdlToMmol } from './units';

const target = getTargetRange(DEFAULT_PROFILE_SETTINGS);

describe('classifyGlucose', () => {
  it.each([
    [53, 'veryLow'],
    [54, 'low'],
    [69, 'low'],
    [70, 'inRange'],
    [180, 'inRange'],
    [181, 'high'],
    [250, 'high'],
    [251, 'veryHigh'],
  ])('classifies %i mg/dL as %s', (valueMgdl, expectedRange) => {
    const glucose = createGlucoseValue(convertMgdlToMmol(valueMgdl));
    expect(classifyGlucose(glucose, target)).toBe(expectedRange);
  });

  it('classifies a belowRange reading as very low', () => {
    expect(classifyGlucose(createGlucoseValue(2.2, 'belowRange'), target)).toBe('veryLow');
  });

  it('classifies an aboveRange reading as very high', () => {
    expect(classifyGlucose(createGlucoseValue(22.2, 'aboveRange'), target)).toBe('veryHigh');
  });
});
