import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildEntry, buildReading } from '../fakes/builders';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../fakes/FakeClock';
import { startTestServices } from '../fakes/startTestServices';

const RANGE = { startMs: NOW_MS - 10 * DAY_MS, endMs: NOW_MS + DAY_MS };
const timeArbitrary = fc.nat(5 * 24).map((hours) => NOW_MS - hours * HOUR_MS);
const typeArbitrary = fc.constantFrom('meal', 'insulin', 'labA1c', 'note');

const operationArbitrary = fc.oneof(
  fc.record({
    kind: fc.constant('add'),
    items: fc.array(fc.tuple(typeArbitrary, timeArbitrary), { minLength: 1, maxLength: 3 }),
  }),
  fc.record({ kind: fc.constant('edit'), index: fc.nat(), timeMs: timeArbitrary }),
  fc.record({ kind: fc.constant('delete'), index: fc.nat() }),
  fc.record({ kind: fc.constant('sync'), slots: fc.array(fc.nat(600), { maxLength: 8 }) }),
  fc.record({ kind: fc.constant('deleteReading'), index: fc.nat() }),
  fc.record({ kind: fc.constant('restart') }),
  fc.record({ kind: fc.constant('setClockBack'), hours: fc.nat(72) }),
);

/** The diary as plain collections. It changes only when the real write was acknowledged. */
class DiaryModel {
  entries = new Map();
  readingTimes = new Set<number>();
  deletedReadingTimes = new Set<number>();
}

const pickElement = (elements, index: number) => elements[index % elements.length];
const describeEntries = (entries) => entries.map(({ id, timeMs }) => `${id}@${timeMs}`).sort();

function applyOperation(operation, services, model: DiaryModel) {
  const { diary, repository } = services;
  const entry = pickElement([...model.entries.values()], operation.index);
  if (operation.kind === 'add') {
    const entries = operation.items.map(([type, timeMs]) => buildEntry(type, { timeMs }));
    diary.addEntries(entries);
    for (const added of entries) model.entries.set(added.id, added);
  } else if (operation.kind === 'edit' && entry) {
    const edited = { ...entry, timeMs: operation.timeMs };
    diary.editEntries({ removed: [entry], saved: [edited] });
    model.entries.set(entry.id, edited);
  } else if (operation.kind === 'delete' && entry) {
    diary.deleteEntries([entry]);
    model.entries.delete(entry.id);
  } else if (operation.kind === 'sync') {
    for (const slot of operation.slots) {
      const timeMs = NOW_MS - slot * 5 * MINUTE_MS;
      repository.readings.addReadings([buildReading(timeMs, 100)]);
      if (!model.deletedReadingTimes.has(timeMs)) model.readingTimes.add(timeMs);
    }
  } else if (operation.kind === 'deleteReading' && model.readingTimes.size > 0) {
    const timeMs = pickElement([...model.readingTimes], operation.index);
    diary.deleteReading(buildReading(timeMs, 100));
    model.readingTimes.delete(timeMs);
    model.deletedReadingTimes.add(timeMs);
  }
}

function expectDiaryToEqualModel({ diary }, model: DiaryModel) {
  const entries = [...model.entries.values()];
  expect({
    entries: describeEntries(diary.listEntries(RANGE)),
    labResults: describeEntries(diary.listLabResults()),
    readingTimes: diary.listReadings(RANGE).map(({ timeMs }) => timeMs),
  }).toEqual({
    entries: describeEntries(entries),
    labResults: describeEntries(entries.filter(({ type }) => type === 'labA1c')),
    readingTimes: [...model.readingTimes].sort((first, second) => first - second),
  });
}

async function runSteps(steps) {
  const fakes = createFakeAdapters();
  const model = new DiaryModel();
  let started = await startTestServices({ fakes });
  for (const [operation, allowedWriteCount] of steps) {
    fakes.store.remainingWriteCount = allowedWriteCount;
    if (operation.kind === 'restart') {
      started.application.stop();
      started = await startTestServices({ fakes });
    } else if (operation.kind === 'setClockBack') {
      fakes.clock.setTime(NOW_MS - operation.hours * HOUR_MS);
    } else {
      try {
        applyOperation(operation, started.services, model);
      } catch (error) {
        if (!String(error).includes('Injected write failure')) throw error;
      }
    }
    expectDiaryToEqualModel(started.services, model);
  }
  started.application.stop();
}

function checkRandomSteps(writeCountArbitrary) {
  const stepsArbitrary = fc.array(fc.tuple(operationArbitrary, writeCountArbitrary), {
    minLength: 60,
    maxLength: 120,
  });
  return fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { numRuns: 50 });
}

describe('the diary equals a simple model', () => {
  it(
    'after random adds, edits, deletions, syncs, restarts and clock changes',
    () => checkRandomSteps(fc.constant(Infinity)),
    60_000,
  );

  it(
    'when the disk fills at any write of any operation',
    () => checkRandomSteps(fc.oneof(fc.nat(5), fc.constant(Infinity))),
    60_000,
  );
});
