import { DAY_MS, getRecentRange, getUtcDayIndex } from '@/domain/time';

import { generateType1Diary, storeSampleDiary } from '../../dev/scenarios/sampleDiary';
import { buildEntry } from '../fakes/builders';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../fakes/FakeClock';
import { InMemoryKeyValueStore } from '../fakes/InMemoryKeyValueStore';
import { startTestSensor } from '../fakes/startTestSensor';
import { startTestServices } from '../fakes/startTestServices';
import { openTestRepository } from '../support/openTestRepository';

const RANGE = getRecentRange(NOW_MS, 10 * DAY_MS);

const CORRUPTIONS = {
  // The quote keeps a truncated number from being valid JSON.
  'is truncated': (text: string) => `${text.slice(0, text.length / 2)}"`,
  'is not JSON': () => '\u0000\u00ff garbage',
  'has another shape': () => '{"entries":7}\n[]',
};

/** A store with every kind of record: a few days of diary and the state of each service. */
async function createUsedStore() {
  const fakes = createFakeAdapters();
  const sample = generateType1Diary({ nowMs: NOW_MS - 60_000, timeZone: fakes.clock, dayCount: 3 });
  storeSampleDiary(openTestRepository(fakes.store), sample, NOW_MS);
  const { application, services } = await startTestSensor({ fakes });
  services.diary.addEntries([buildEntry('labA1c')]);
  await services.liveStatus.setLiveActivityOn(true);
  await services.health.requestAccess();
  await fakes.sensorSources.emitReading(60);
  await services.alerts.snoozeAlert('high');
  await application.refreshServices();
  application.stop();
  fakes.store.set('journal', '[]');
  return fakes.store;
}

/** Runs the query of each tab, and returns the stored data outside the record `excludedKey`. */
function readDiary(services, excludedKey: string) {
  services.today.getLatestGlucose();
  services.diaryList.createPager();
  services.insights.getInsights(14);
  const isOutside = (family: string) => (item) =>
    `${family}/${getUtcDayIndex(item.timeMs)}` !== excludedKey;
  return {
    entries: services.diary.listEntries(RANGE).filter(isOutside('entries')),
    readings: services.diary.listReadings(RANGE).filter(isOutside('readings')),
  };
}

async function startWithValues(values: Iterable<[string, string]>, remainingWriteCount = Infinity) {
  const store = new InMemoryKeyValueStore(new Map(values));
  store.remainingWriteCount = remainingWriteCount;
  return startTestServices({ fakes: createFakeAdapters({ store }), profile: null });
}

describe.each(Object.entries(CORRUPTIONS))(
  'when any one record %s',
  (_description, corruptText) => {
    it('opens the app with everything else', async () => {
      const { values } = await createUsedStore();
      const intact = await startWithValues(values);
      for (const [key, text] of values) {
        const { services } = await startWithValues([...values, [key, corruptText(text)]]);
        expect([key, readDiary(services, key)]).toEqual([key, readDiary(intact.services, key)]);
      }
    });

    it('keeps its text aside and reports it', async () => {
      const { values } = await createUsedStore();
      // Nothing reads the value of a labDays key, or the health cursor while the source is Bluetooth.
      const isRead = ([key]) => !/^labDays|healthGlucoseCursor/.test(key);
      for (const [key, text] of [...values].filter(isRead)) {
        const { services, fakes } = await startWithValues([...values, [key, corruptText(text)]]);
        readDiary(services, key);
        expect(services.diary.listUnreadableRecordKeys()).toEqual([key]);
        expect(fakes.store.getString(`unreadable/${key}/0`)).toBe(corruptText(text));
      }
    });
  },
);

describe('with a full disk', () => {
  const todayKey = `entries/${getUtcDayIndex(NOW_MS)}`;

  it('opens the whole diary', async () => {
    const { values } = await createUsedStore();
    const [intact, full] = [await startWithValues(values), await startWithValues(values, 0)];
    expect(readDiary(full.services, '')).toEqual(readDiary(intact.services, ''));
  });

  it('sets an unreadable record aside before a later write replaces it', async () => {
    const { values } = await createUsedStore();
    const { services, fakes } = await startWithValues([...values, [todayKey, 'garbage']], 0);
    readDiary(services, todayKey);
    fakes.store.remainingWriteCount = Infinity;
    services.diary.addEntries([buildEntry('meal')]);
    expect(fakes.store.getString(`unreadable/${todayKey}/0`)).toBe('garbage');
  });
});
