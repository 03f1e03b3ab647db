import type { Entry } from '@/domain/entries';
import { createGlucoseValue } from '@/domain/glucose';
import { DEFAULT_AFTER_MEAL_REMINDER } from '@/domain/reminders';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { buildEntry } from '../../test/fakes/builders';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { FakeClock } from '../../test/fakes/FakeClock';
import { startTestServices } from '../../test/fakes/startTestServices';
import type { ReminderValues } from './reminder.service';

const flushPromises = () => new Promise(setImmediate);
/** `time` is HH:MM in UTC on the day of June 2026 that `day` gives. */
const getTimeMs = (time: string, day = 15) => Date.parse(`2026-06-${day}T${time}:00Z`);

function buildReminder(hour: number, overrides: Partial<ReminderValues> = {}): ReminderValues {
  return {
    kind: 'basal',
    name: 'Basal insulin',
    medicationId: null,
    context: null,
    isEnabled: true,
    minutes: hour * 60,
    ...overrides,
  };
}

async function startReminders(values: ReminderValues[], clock = new FakeClock(getTimeMs('12:00'))) {
  const fakes = createFakeAdapters({ clock });
  const { services, application } = await startTestServices({ fakes });
  services.medications.saveItem({
    id: 'metformin',
    name: 'Metformin',
    usualDose: 500,
    doseUnit: 'mg',
  });
  const saved = values.map((reminder) => services.reminders.saveReminder(reminder));
  await flushPromises();
  async function listScheduledTimes() {
    await flushPromises();
    const times = [...fakes.notifications.scheduled.values()].map(({ timeMs }) =>
      new Date(timeMs).toISOString(),
    );
    return times.sort().map((time) => time.slice(5, 16));
  }
  const logEntry = (entry: Entry) => services.diary.addEntries([entry]);
  return {
    ...services,
    application,
    fakes,
    notifications: fakes.notifications,
    saved,
    listScheduledTimes,
    logEntry,
  };
}

describe('daily reminders', () => {
  const tablets = { kind: 'medication', medicationId: 'metformin' } as const;
  const buildBasal = (timeMs: number) => buildEntry('insulin', { kind: 'basal', timeMs });

  it('cancels only today when the item is logged', async () => {
    const { logEntry, listScheduledTimes } = await startReminders([buildReminder(22)]);
    logEntry(buildBasal(getTimeMs('12:00')));
    expect((await listScheduledTimes())[0]).toBe('06-16T22:00');
  });

  it('schedules today again when the entry is deleted', async () => {
    const { diary, logEntry, listScheduledTimes } = await startReminders([buildReminder(22)]);
    const entry = buildBasal(getTimeMs('12:00'));
    logEntry(entry);
    await flushPromises();
    diary.deleteEntries([entry]);
    expect((await listScheduledTimes())[0]).toBe('06-15T22:00');
  });

  it.each([
    ['a bolus', buildReminder(22), buildEntry('insulin')],
    ['the basal of last night, logged at 00:30', buildReminder(22), buildBasal(getTimeMs('00:30'))],
    [
      'another medication',
      buildReminder(22, tablets),
      buildEntry('medication', { medicationId: 'ramipril' }),
    ],
    [
      'an untagged reading hours earlier',
      buildReminder(22, { kind: 'glucose' }),
      buildEntry('glucose'),
    ],
    [
      'a reading before an earlier meal',
      buildReminder(22, { kind: 'glucose', context: 'beforeMeal' }),
      buildEntry('glucose', { context: 'beforeMeal' }),
    ],
  ])('is not cancelled by %s', async (_, reminder, entry) => {
    const { logEntry, listScheduledTimes } = await startReminders([reminder]);
    logEntry(entry);
    expect((await listScheduledTimes())[0]).toBe('06-15T22:00');
  });

  it.each([
    [
      'its medication',
      buildReminder(13, tablets),
      buildEntry('medication', { medicationId: 'metformin' }),
    ],
    ['a reading an hour earlier', buildReminder(13, { kind: 'glucose' }), buildEntry('glucose')],
    [
      'a reading with its tag',
      buildReminder(14, { kind: 'glucose', context: 'afterMeal' }),
      buildEntry('glucose', { context: 'afterMeal' }),
    ],
    [
      'a fasting reading hours earlier',
      buildReminder(16, { kind: 'glucose', context: 'fasting' }),
      buildEntry('glucose', { context: 'fasting' }),
    ],
  ])('is cancelled by %s', async (_, reminder, entry) => {
    const { logEntry, listScheduledTimes } = await startReminders([reminder]);
    logEntry(entry);
    expect((await listScheduledTimes())[0]).toMatch(/^06-16/);
  });

  it.each([true, false])(
    'keeps the evening tablet after the morning one (isEnabled %s)',
    async (isEnabled) => {
      const { logEntry, listScheduledTimes } = await startReminders([
        buildReminder(8, { ...tablets, isEnabled }),
        buildReminder(20, tablets),
      ]);
      logEntry(buildEntry('medication', { medicationId: 'metformin', timeMs: getTimeMs('11:00') }));
      expect((await listScheduledTimes())[0]).toBe('06-15T20:00');
    },
  );

  it('keeps tomorrow morning after a dose that was logged late this evening', async () => {
    const { logEntry, listScheduledTimes } = await startReminders(
      [buildReminder(7)],
      new FakeClock(getTimeMs('22:00')),
    );
    logEntry(buildBasal(getTimeMs('22:00')));
    expect((await listScheduledTimes())[0]).toBe('06-16T07:00');
  });

  it('keeps its local time when daylight saving ends', async () => {
    const clock = new FakeClock(Date.parse('2026-10-24T04:00Z'), 'Europe/Berlin');
    const { listScheduledTimes } = await startReminders([buildReminder(8)], clock);
    expect((await listScheduledTimes()).slice(0, 2)).toEqual(['10-24T06:00', '10-25T07:00']);
  });

  it('follows a change of time zone within a minute', async () => {
    const { fakes, listScheduledTimes } = await startReminders([buildReminder(22)]);
    fakes.clock.setTimeZone('America/New_York');
    fakes.clock.advanceTime(MINUTE_MS);
    expect((await listScheduledTimes())[0]).toBe('06-16T02:00');
  });

  it('is scheduled again after a restart that lost the pending notifications', async () => {
    const { application, fakes, notifications, listScheduledTimes } = await startReminders([
      buildReminder(22),
    ]);
    const expectedTimes = await listScheduledTimes();
    application.stop();
    notifications.scheduled.clear();
    await startTestServices({ fakes });
    expect(await listScheduledTimes()).toEqual(expectedTimes);
  });

  it('fires for 57 days without the app, then says that it has paused', async () => {
    const { application, fakes, notifications } = await startReminders([buildReminder(22)]);
    application.stop();
    fakes.clock.advanceTime(100 * DAY_MS);
    expect(notifications.delivered.map(({ title }) => title)).toEqual([
      ...Array(57).fill('Basal insulin'),
      'Reminders have paused',
    ]);
  });

  it('stays within 60 notifications and leaves those of other services', async () => {
    const hours = Array.from({ length: 12 }, (_, index) => 2 * index);
    const afterMeal = { ...DEFAULT_AFTER_MEAL_REMINDER, isEnabled: true };
    const { reminders, notifications, logEntry } = await startReminders([
      ...hours.map((hour) => buildReminder(hour)),
      afterMeal,
    ]);
    const alert = {
      id: 'alert-noReadings',
      channel: 'noReadings',
      title: '',
      body: '',
      data: {},
    } as const;
    await notifications.scheduleNotification(alert, getTimeMs('12:30'));
    logEntry(buildEntry('meal'));
    logEntry(buildEntry('meal', { id: 'juice', isLowTreatment: true }));
    await reminders.scheduleRecheck('juice');
    expect(notifications.scheduled.size).toBe(61);
    expect(notifications.scheduled.has(alert.id)).toBe(true);
  });

  it('leaves a due notification that the system has not delivered yet', async () => {
    const { reminders, fakes, listScheduledTimes } = await startReminders([buildReminder(13)]);
    fakes.clock.setTime(getTimeMs('13:05'));
    await reminders.refresh();
    expect((await listScheduledTimes())[0]).toBe('06-15T13:00');
  });

  it('cancels today when its time is moved to the past', async () => {
    const { reminders, saved, listScheduledTimes } = await startReminders([buildReminder(22)]);
    reminders.saveReminder(buildReminder(8, { id: saved[0]!.id }));
    expect((await listScheduledTimes())[0]).toBe('06-16T08:00');
  });

  it('stops when it is switched off', async () => {
    const { reminders, saved, listScheduledTimes } = await startReminders([buildReminder(22)]);
    reminders.saveReminder({ ...saved[0]!, isEnabled: false });
    expect(await listScheduledTimes()).toEqual([]);
  });

  it('stops when its medication is removed', async () => {
    const { medications, listScheduledTimes } = await startReminders([buildReminder(22, tablets)]);
    medications.removeItem('metformin');
    expect(await listScheduledTimes()).toEqual([]);
  });

  it('stops when all data is erased', async () => {
    const { erase, listScheduledTimes } = await startReminders([buildReminder(22)]);
    await erase.eraseAllData();
    expect(await listScheduledTimes()).toEqual([]);
  });

  it('reports a notification that the system refused', async () => {
    const { reminders, notifications } = await startReminders([]);
    jest.spyOn(notifications, 'scheduleNotification').mockRejectedValue(new Error('refused'));
    reminders.saveReminder(buildReminder(22));
    await flushPromises();
    expect(reminders.status.getState().problem).toBe('failed');
  });
});

describe('after-meal reminder', () => {
  const startAfterMeal = () =>
    startReminders([{ ...DEFAULT_AFTER_MEAL_REMINDER, isEnabled: true }]);

  it('follows only the latest meal', async () => {
    const { logEntry, listScheduledTimes } = await startAfterMeal();
    logEntry(buildEntry('meal', { timeMs: getTimeMs('11:00') }));
    await flushPromises();
    logEntry(buildEntry('meal'));
    expect(await listScheduledTimes()).toEqual(['06-15T14:00']);
  });

  it('ignores a low treatment', async () => {
    const { logEntry, listScheduledTimes } = await startAfterMeal();
    logEntry(buildEntry('meal', { isLowTreatment: true }));
    expect(await listScheduledTimes()).toEqual([]);
  });

  it.each([
    ['11:59', ['06-15T13:00']],
    ['12:00', []],
  ])('after a meal at 11:00 and a reading at %s, schedules %j', async (time, expectedTimes) => {
    const { logEntry, listScheduledTimes } = await startAfterMeal();
    logEntry(buildEntry('meal', { timeMs: getTimeMs('11:00') }));
    logEntry(buildEntry('glucose', { timeMs: getTimeMs(time) }));
    expect(await listScheduledTimes()).toEqual(expectedTimes);
  });
});

describe('scheduleRecheck', () => {
  const treatment = buildEntry('meal', { isLowTreatment: true });

  async function startRecheck() {
    const started = await startReminders([]);
    started.logEntry(treatment);
    await started.reminders.scheduleRecheck(treatment.id);
    return started;
  }

  it('fires once after 15 minutes, across a restart', async () => {
    const { application, fakes, notifications } = await startRecheck();
    application.stop();
    await startTestServices({ fakes });
    await flushPromises();
    fakes.clock.advanceTime(60 * MINUTE_MS);
    await flushPromises();
    expect(notifications.delivered).toMatchObject([
      { channel: 'recheck', timeMs: getTimeMs('12:15') },
    ]);
  });

  it('is cancelled when the treatment is deleted', async () => {
    const { diary, listScheduledTimes } = await startRecheck();
    diary.deleteEntries([treatment]);
    expect(await listScheduledTimes()).toEqual([]);
  });

  it.each([
    ['a later reading in range cancels it', '12:04', 5.5, []],
    ['a later reading that is still low keeps it', '12:01', 3.2, ['06-15T12:15']],
    ['an earlier reading keeps it', '11:30', 5.5, ['06-15T12:15']],
  ])('%s', async (_, time, valueMmol, expectedTimes) => {
    const { logEntry, listScheduledTimes } = await startRecheck();
    logEntry(
      buildEntry('glucose', { timeMs: getTimeMs(time), glucose: createGlucoseValue(valueMmol) }),
    );
    expect(await listScheduledTimes()).toEqual(expectedTimes);
  });

  it('is not cancelled by a reading that was logged before the request', async () => {
    const { reminders, fakes, logEntry } = await startReminders([]);
    logEntry(treatment);
    logEntry(buildEntry('glucose'));
    fakes.clock.advanceTime(MINUTE_MS);
    await reminders.scheduleRecheck(treatment.id);
    expect(reminders.getRecheckTimeMs(treatment.id)).toBe(getTimeMs('12:16'));
  });

  it('returns to the first recheck when a second treatment is undone', async () => {
    const { diary, reminders, fakes, logEntry, listScheduledTimes } = await startRecheck();
    fakes.clock.advanceTime(5 * MINUTE_MS);
    const secondTreatment = buildEntry('meal', {
      isLowTreatment: true,
      timeMs: getTimeMs('12:05'),
    });
    logEntry(secondTreatment);
    await reminders.scheduleRecheck(secondTreatment.id);
    diary.deleteEntries([secondTreatment]);
    expect(await listScheduledTimes()).toEqual(['06-15T12:15']);
  });

  it.each([
    ['granted', 'scheduled'],
    ['denied', 'blocked'],
  ] as const)('asks for permission, and maps %s to %s', async (promptResult, expected) => {
    const { reminders, notifications, logEntry } = await startReminders([]);
    Object.assign(notifications, { permission: 'undetermined', promptResult });
    logEntry(treatment);
    expect(await reminders.scheduleRecheck(treatment.id)).toBe(expected);
  });

  it('rejects when the system refuses the notification', async () => {
    const { reminders, notifications, logEntry } = await startReminders([]);
    jest.spyOn(notifications, 'scheduleNotification').mockRejectedValue(new Error('refused'));
    logEntry(treatment);
    await expect(reminders.scheduleRecheck(treatment.id)).rejects.toThrow(
      'No recheck was scheduled',
    );
  });
});
