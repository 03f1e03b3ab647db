import type { PlatformAdapters } from '@/platform/adapters';
import type { Repository } from '@/storage/repository';

import { AlertService } from './alert.service';
import { AppLockService } from './appLock.service';
import { BackupService } from './backup.service';
import { createCatalogServices } from './catalog.service';
import { DiaryService } from './diary.service';
import { DiaryListService } from './diaryList.service';
import { EntryService } from './entry.service';
import { EraseService } from './erase.service';
import { ExportService } from './export.service';
import { HealthService } from './health.service';
import { ImportService } from './import.service';
import { InsightsService } from './insights.service';
import { LiveStatusService } from './liveStatus.service';
import { ProfileService } from './profile.service';
import { ReminderService } from './reminder.service';
import { ReportService } from './report.service';
import { SensorService } from './sensor.service';
import { SensorStateService } from './sensorState.service';
import type { ServiceContext } from './serviceContext';
import { ServiceGroup } from './serviceGroup';
import { TimeService } from './time.service';
import { TodayService } from './today.service';

export function createServices(adapters: PlatformAdapters, repository: Repository) {
  const context: ServiceContext = {
    adapters,
    repository,
    time: new TimeService(adapters),
    profile: new ProfileService(adapters, repository),
    diary: new DiaryService(adapters, repository),
    ...createCatalogServices(adapters, repository),
  };
  const sensorState = new SensorStateService(context);
  const alerts = new AlertService(context);
  const liveStatus = new LiveStatusService(context, sensorState);
  const backgroundServices = {
    appLock: new AppLockService(context),
    sensorState,
    alerts,
    liveStatus,
    sensor: new SensorService(context, sensorState, alerts, liveStatus),
    health: new HealthService(context),
    reminders: new ReminderService(context),
    csvExport: new ExportService(context),
    report: new ReportService(context),
  };
  const lifecycle = new ServiceGroup(
    { time: context.time, ...backgroundServices },
    adapters.logError,
  );
  return {
    ...context,
    ...backgroundServices,
    lifecycle,
    today: new TodayService(context),
    diaryList: new DiaryListService(context),
    entry: new EntryService(context),
    insights: new InsightsService(context),
    backup: new BackupService(context),
    fileImport: new ImportService(context),
    erase: new EraseService(context, lifecycle),
  };
}

export type Services = ReturnType<typeof createServices>;
