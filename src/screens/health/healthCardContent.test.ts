import type { Entry } from '@/domain/entries';
import { Formatter } from '@/domain/formatter';
import type { HealthSummary } from '@/domain/healthSummary';
import { DEFAULT_PROFILE_SETTINGS } from '@/domain/profile';

import { buildEntry } from '../../../test/fakes/builders';
import { BRITISH_LOCALE } from '../../../test/fakes/createFakeAdapters';
import { type HealthCardId, listHealthCards } from './healthCardContent';

const OFF = { status: 'off' } as const;
const buildValue = <Value>(value: Value) => ({ status: 'ok', value }) as const;

function findCard(id: HealthCardId, overrides: Partial<HealthSummary>, entries: Entry[] = []) {
  const summary = {
    dayIndex: 0,
    steps: OFF,
    activityMinutes: OFF,
    activeEnergy: OFF,
    restingEnergy: OFF,
    heartRate: OFF,
    recordedEnergyKcal: null,
    ...overrides,
  };
  const formatter = new Formatter(BRITISH_LOCALE, DEFAULT_PROFILE_SETTINGS);
  return listHealthCards(summary, entries, formatter).find((card) => card.id === id);
}

it('adds the rounded energies, so that the figures on screen add up', () => {
  const card = findCard('totalEnergy', {
    restingEnergy: buildValue(1600.4),
    activeEnergy: buildValue(400.4),
  });
  expect(card?.figure).toMatchObject({ value: '2,000', caption: '400 kcal active' });
});

it('shows the recorded total of a store without resting energy', () => {
  const card = findCard('totalEnergy', {
    restingEnergy: buildValue(null),
    activeEnergy: buildValue(null),
    recordedEnergyKcal: 1850,
  });
  expect(card?.figure).toMatchObject({ value: '1,850', caption: 'So far today' });
});

it('shows no total when only active energy is recorded', () => {
  const card = findCard('totalEnergy', {
    restingEnergy: buildValue(null),
    activeEnergy: buildValue(400),
  });
  expect(card?.figure).toMatchObject({ value: '—', caption: '400 kcal active' });
});

it('shows no total when active energy is refused', () => {
  const card = findCard('totalEnergy', {
    restingEnergy: buildValue(1600),
    activeEnergy: { status: 'denied' },
  });
  expect(card).toMatchObject({ status: 'denied', figure: null });
});

it('shows missing steps as no figure, not as 0', () => {
  expect(findCard('activity', { steps: buildValue(null) })?.figure).toBeNull();
});

it('does not add a logged walk to the total that contains it', () => {
  const walk = buildEntry('activity', { activityMin: 30, steps: 3000 });
  const card = findCard('activity', { steps: buildValue(6240), activityMinutes: buildValue(12) }, [
    walk,
  ]);
  expect(card?.figure).toMatchObject({ value: '6,240', caption: '30 min active' });
});

it('shows a logged heart rate without a health store', () => {
  expect(findCard('heartRate', {}, [buildEntry('heartRate')])?.figure).toMatchObject({
    value: '65',
    caption: 'At 12:00',
  });
});
