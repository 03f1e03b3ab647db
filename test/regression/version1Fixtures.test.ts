import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describeEntry } from '@/domain/entryTypes';
import type { Services } from '@/services/services';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { InMemoryKeyValueStore } from '../fakes/InMemoryKeyValueStore';
import { startTestServices } from '../fakes/startTestServices';
import { listAllEntries, listAllReadings, restoreText } from '../support/fileTransfers';

// Version 1 of the app wrote both fixtures from one diary. Every release must open them: when this
// test fails, add a migration. Never regenerate or edit the fixtures.

const readFixture = (name: string) =>
  readFileSync(path.join(__dirname, '../fixtures/version1', name), 'utf8');

type AlterText = (text: string) => string;

async function openStoredDiary(alterText: AlterText = String): Promise<Services> {
  const values: Record<string, string> = JSON.parse(readFixture('storedDiary.json'));
  const pairs = Object.entries(values).map(([key, text]) => [key, alterText(text)] as const);
  const fakes = createFakeAdapters({ store: new InMemoryKeyValueStore(new Map(pairs)) });
  return (await startTestServices({ fakes, profile: null })).services;
}

async function restoreBackup(alterText: AlterText = String): Promise<Services> {
  const { services } = await startTestServices({ profile: null });
  await restoreText(services, alterText(readFixture('backup.jsonl')));
  return services;
}

function describeEntries(services: Services): string[] {
  return listAllEntries(services).map((entry) => {
    const { title, value, unit, detail } = describeEntry(entry, services.profile.getFormatter());
    return [title, value, unit, detail, entry.note].filter(Boolean).join(' ');
  });
}

describe.each([
  ['stored diary', openStoredDiary],
  ['backup', restoreBackup],
])('version 1 %s', (_, openFixture) => {
  it('has every entry', async () => {
    expect(describeEntries(await openFixture())).toEqual([
      'Insulin 18 u Basal',
      'Weight 75.0 kg',
      'Crème brûlée 24 g Lunch',
      'NovoRapid 2.5 u Bolus',
      'Glucose 6.2 mmol/L Fasting',
      'Apple juice 15 g Low treatment',
      'Metformin 500 mg',
      'Blood pressure 120/80 mmHg',
      'Heart rate 65 bpm',
      'Activity 30 min 4,200 steps',
      'Lab HbA1c 7.4 %',
      'Ketones 0.4 mmol/L',
      'Note Sick day, "mild"\n38 °C',
    ]);
  });

  it('has every sensor reading at its local time', async () => {
    const services = await openFixture();
    const formatter = services.profile.getFormatter();
    const readingTexts = listAllReadings(services).map(
      (reading) =>
        `${formatter.formatTime(reading)} ${formatter.formatGlucoseValue(reading.glucose)}`,
    );
    expect(readingTexts).toEqual([
      '07:55 8.5',
      '08:00 8.5',
      '13:35 3.9',
      '13:40 LOW 2.2',
      '13:45 5.5',
      '13:50 HIGH 22.2',
    ]);
  });

  it('has the profile', async () => {
    const { profile } = await openFixture();
    expect(profile.state.getState()).toMatchObject({
      diabetesType: 2,
      alertLowMmol: 4.2,
      lowTreatment: { carbsG: 15 },
    });
  });

  it('has the lists, the reminder and the import history', async () => {
    const { insulins, foods, medications, reminders, fileImport } = await openFixture();
    const lists = [insulins.items, foods.items, medications.items, fileImport.history];
    const items = [
      ...lists.flatMap((list): readonly { name: string }[] => list.getState()),
      ...reminders.listReminders(),
    ];
    expect(items.map(({ name }) => name)).toEqual([
      'NovoRapid',
      'Crème brûlée',
      'Metformin',
      'Dexcom Clarity',
      'Basal insulin',
    ]);
  });

  it('has the tombstones', async () => {
    const { repository } = await openFixture();
    const dayIndex = Date.parse('2026-06-14') / 86_400_000;
    expect(repository.entries.readUtcDay(dayIndex).tombstones).toHaveLength(2);
    expect(repository.readings.readUtcDay(dayIndex + 1).deletedReadings).toHaveLength(1);
  });

  it('opens whole without the fields for contexts and low treatments', async () => {
    const services = await openFixture((text) =>
      text.replace(/,"(isLowTreatment|context)":(true|false|"fasting")/g, ''),
    );
    const descriptions = describeEntries(services);
    expect(descriptions).toHaveLength(13);
    expect(descriptions).toEqual(
      expect.arrayContaining(['Glucose 6.2 mmol/L Finger prick', 'Apple juice 15 g Dinner']),
    );
  });
});

it('restores a backup without medications and reminders', async () => {
  const services = await restoreBackup((text) => text.replace(/"medications":.*(?="imports")/, ''));
  expect([describeEntries(services).length, services.medications.items.getState()]).toEqual([
    13,
    [],
  ]);
});
