import {
  buildClarityCsv,
  buildClarityReadings,
  buildLibreViewCsv,
  buildMySugrCsv,
} from '../test/fakes/exportFiles';
import { FakeClock } from '../test/fakes/FakeClock';
import { buildPickedFile } from '../test/fakes/FakeFileAccess';
import { summarizeFile } from './summarizeFile';

const summarizeText = (text: string) => summarizeFile(buildPickedFile(text), new FakeClock());

describe('summarizeFile', () => {
  it('gives the figures of a sensor file', async () => {
    const time = '2026-06-01T08:00:00';
    const values = ['Low', 70, 180, 190];
    const text = buildClarityCsv([
      ...buildClarityReadings(time, 4).map((row, index) => ({ ...row, glucose: values[index] })),
      { time, type: 'Calibration', glucose: 300 },
      { time, type: 'Insulin', subtype: 'Long-Acting', insulin: 20 },
      { time, type: 'Insulin', subtype: 'Fast-Acting', insulin: 3.85 },
      { time, type: 'Carbs', carbs: 45 },
    ]);
    expect((await summarizeText(text)).summary).toEqual({
      format: 'clarity',
      sensorReadingCount: 4,
      meterReadingCount: 1,
      belowRangeCount: 1,
      aboveRangeCount: 0,
      meanMgdl: 120,
      cvPercent: expect.closeTo(63.46, 1),
      percentBelow70: 25,
      percent70To180: 50,
      percentAbove180: 25,
      insulinUnits: 23.85,
      carbsGrams: 45,
    });
  });

  it('uses meter readings when the file has no sensor readings', async () => {
    const text = buildMySugrCsv([{ glucose: 100 }, { glucose: 140 }]);
    expect((await summarizeText(text)).summary.meanMgdl).toBe(120);
  });

  it('names the option for an ambiguous date', async () => {
    const text = buildLibreViewCsv([{ time: '03-04-2026 08:00', type: 0, historic: 100 }]);
    await expect(summarizeText(text)).rejects.toThrow(/“03-04-2026”.*--date-order/);
  });
});
