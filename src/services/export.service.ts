import { getLocalDayIndex, type ZonedTime } from '@/domain/time';
import { CsvWriter } from '@/formats/csv/csvWriter';
import { formatIsoDate } from '@/formats/text/dates';

import { listStoredDays } from './files/diaryScan';
import { runSteps, startLongTask, type TaskOptions } from './files/longTask';
import { writeAndShareFile } from './files/outputFile';
import type { ServiceContext, ServiceLifecycle } from './serviceContext';

/** Local dates, both included. */
export interface ExportPeriod {
  firstDayIndex: number;
  lastDayIndex: number;
}

const UNLIMITED_PERIOD: ExportPeriod = { firstDayIndex: -Infinity, lastDayIndex: Infinity };

export class ExportService implements ServiceLifecycle {
  constructor(private readonly context: ServiceContext) {}

  start(): void {
    this.context.adapters.fileAccess.clearCache();
  }

  async reset(): Promise<void> {
    this.context.adapters.fileAccess.clearCache();
  }

  /** Shares `period`, or everything when it is null. Shares nothing when there are no rows. */
  async shareCsv(
    period: ExportPeriod | null,
    options: TaskOptions = {},
  ): Promise<'shared' | 'empty'> {
    const { adapters, repository, profile } = this.context;
    const { firstDayIndex, lastDayIndex } = period ?? UNLIMITED_PERIOD;
    const isInPeriod = (time: ZonedTime) => {
      const dayIndex = getLocalDayIndex(time);
      return dayIndex >= firstDayIndex && dayIndex <= lastDayIndex;
    };
    const readDay = (dayIndex: number) => ({
      readings: repository.readings.readUtcDay(dayIndex).readings.filter(isInPeriod),
      entries: repository.entries.readUtcDay(dayIndex).entries.filter(isInPeriod),
    });
    const utcDays = listStoredDays(repository).filter(
      (dayIndex) => dayIndex >= firstDayIndex - 1 && dayIndex <= lastDayIndex + 1,
    );
    const hasRows = utcDays.some((dayIndex) => {
      const { readings, entries } = readDay(dayIndex);
      return readings.length + entries.length > 0;
    });
    if (!hasRows) return 'empty';

    const decimalSeparator = adapters.readLocaleSettings().decimalSeparator === ',' ? ',' : '.';
    const writer = new CsvWriter({ ...profile.getSettings(), decimalSeparator });
    const description = {
      name: this.createFileName(period),
      mimeType: 'text/csv',
      uti: 'public.comma-separated-values-text',
    };
    await writeAndShareFile(adapters.fileAccess, description, async (file) => {
      file.appendText(writer.formatHeader());
      await runSteps(utcDays, startLongTask(adapters.clock, options), (dayIndex) => {
        const { readings, entries } = readDay(dayIndex);
        file.appendText(writer.formatRows(readings, entries));
      });
    });
    return 'shared';
  }

  private createFileName(period: ExportPeriod | null): string {
    const periodText = period
      ? `${formatIsoDate(period.firstDayIndex)}-to-${formatIsoDate(period.lastDayIndex)}`
      : `all-${formatIsoDate(getLocalDayIndex(this.context.time.getNow()))}`;
    return `evenday-${periodText}.csv`;
  }
}
