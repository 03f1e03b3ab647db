import { filterEntries } from '@/domain/entries';
import type { GlucoseFlag } from '@/domain/glucose';
import { createManualSeries } from '@/domain/statistics/series';
import { calculateCvPercent, summarizeGlucose } from '@/domain/statistics/summary';
import { DAY_MS } from '@/domain/time';
import { calculateTotals } from '@/domain/totals';
import type { DateOrder } from '@/formats/text/dates';
import { FileRefusal } from '@/formats/text/fileRefusal';
import type { Clock } from '@/platform/clock/clock';
import type { PickedFile } from '@/platform/files/fileAccess';
import { ImportService } from '@/services/import.service';
import { RecordStore } from '@/storage/recordStore';
import { Repository } from '@/storage/repository';

import { InMemoryKeyValueStore } from '../test/fakes/InMemoryKeyValueStore';

const CONSENSUS_TARGET = { lowMgdl: 70, highMgdl: 180 };

function roundFigure(value: number | null | undefined): number | null {
  return value === null || value === undefined ? null : Number(value.toFixed(4));
}

/**
 * Imports `file` into an empty in-memory diary and reads the figures back from it. As in Insights,
 * glucose statistics use the sensor readings, or the meter readings when there are none.
 */
export async function summarizeFile(file: PickedFile, clock: Clock, dateOrder?: DateOrder) {
  const repository = new Repository(new RecordStore(new InMemoryKeyValueStore(), console.error));
  const importService = new ImportService({ adapters: { clock }, repository });
  const preview = await importService.previewImport(file, { dateOrder });
  if (preview.status === 'needsDateOrder') {
    throw new FileRefusal(
      `Which comes first in “${preview.question.dateText}”, the day or the month? Add --date-order dayFirst or --date-order monthFirst.`,
    );
  }
  const { plan } = preview;
  await importService.applyImport(plan);

  const range = {
    startMs: (plan.firstDayIndex - 1) * DAY_MS,
    endMs: (plan.lastDayIndex + 2) * DAY_MS,
  };
  const entries = repository.entries.listInRange(range);
  const meterReadings = filterEntries(entries, 'glucose');
  const readings = [...repository.readings.listInRange(range), ...meterReadings];
  const countFlag = (flag: GlucoseFlag) =>
    readings.filter(({ glucose }) => glucose.flag === flag).length;
  const sensorSeries = repository.readings.readSeries(range);
  const series = sensorSeries.length > 0 ? sensorSeries : createManualSeries(meterReadings);
  const glucose = summarizeGlucose(series, CONSENSUS_TARGET);
  const percents = glucose?.rangePercents;
  const totals = calculateTotals(entries);

  const summary = {
    format: plan.format,
    sensorReadingCount: sensorSeries.length,
    meterReadingCount: meterReadings.length,
    belowRangeCount: countFlag('belowRange'),
    aboveRangeCount: countFlag('aboveRange'),
    meanMgdl: roundFigure(glucose?.meanMgdl),
    cvPercent: roundFigure(glucose && calculateCvPercent(glucose)),
    percentBelow70: roundFigure(percents && percents.veryLow + percents.low),
    percent70To180: roundFigure(percents?.inRange),
    percentAbove180: roundFigure(percents && percents.high + percents.veryHigh),
    insulinUnits: roundFigure(totals.bolusUnits + totals.basalUnits),
    carbsGrams: roundFigure(totals.carbsG),
  };
  return { summary, skippedRows: plan.skippedRows };
}
