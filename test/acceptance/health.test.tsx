import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';
import type { ReminderValues } from '@/services/reminder.service';
import { openEntrySheet, useEntrySheetStore } from '@/stores/entrySheet.store';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import type { FakeHealthStore } from '../fakes/FakeHealthStore';
import { listStoredEntries } from '../support/entryForm';
import { flushUpdates, openTab, pressButton, renderApp } from '../support/renderApp';

function renderWithStore(status: FakeHealthStore['status']) {
  const fakes = createFakeAdapters();
  fakes.healthStore.status = status;
  return renderApp({ fakes });
}

describe('health store', () => {
  it('check 10: Resting Energy reads 1,600 and Total Energy reads 2,000', async () => {
    await renderApp();
    expect(await screen.findByLabelText(/^Resting Energy: 1,600 kcal/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Total Energy: 2,000 kcal/)).toBeOnTheScreen();
  });

  it('check 12: denied access shows the prompt on the energy cards, and logging still works', async () => {
    const { services } = await renderWithStore('denied');
    for (const label of ['Resting Energy', 'Total Energy']) {
      expect(
        screen.getByRole('button', { name: `${label}: Allow access in Health settings` }),
      ).toBeOnTheScreen();
    }

    await pressButton('Add entry');
    fireEvent.changeText(screen.getByLabelText('Carbs'), '45');
    await pressButton('Save');
    expect(listStoredEntries(services)).toMatchObject([{ type: 'meal', carbsG: 45 }]);
  });

  it('hides the cards when the store is unavailable', async () => {
    await renderWithStore('unavailable');
    expect(screen.queryByText(/Energy|Heart rate/)).toBeNull();
  });

  it('offers the system settings when the prompt did not grant access', async () => {
    const { fakes } = await renderWithStore('denied');
    await pressButton(/^Resting Energy/);
    await pressButton('Allow access');
    await pressButton('Open Apple Health');
    expect(fakes.healthStore.settingsOpenCount).toBe(1);
  });

  it('shows the privacy policy on request during onboarding', async () => {
    const { fakes } = await renderApp({ profile: null });
    await act(async () => fakes.healthStore.emitPolicyRequest());
    expect(await screen.findByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  const BASAL_REMINDER: ReminderValues = {
    kind: 'basal',
    name: 'Basal insulin',
    medicationId: null,
    context: null,
    minutes: 22 * 60,
    isEnabled: true,
  };

  async function renderWithDeliveredReminder(overrides: Partial<ReminderValues> = {}) {
    const { fakes } = await renderApp({
      seed({ medications, reminders }) {
        medications.saveItem({
          id: 'metformin',
          name: 'Metformin',
          usualDose: 500,
          doseUnit: 'mg',
        });
        reminders.saveReminder({ ...BASAL_REMINDER, ...overrides });
      },
    });
    await act(async () => fakes.clock.advanceTime(DAY_MS / 2));
    await flushUpdates();
    return () =>
      act(() => fakes.notifications.emitResponse(fakes.notifications.delivered[0]!, 'open'));
  }

  it.each([
    [{}, { type: 'insulin', doseKind: 'basal' }],
    [
      { kind: 'medication', medicationId: 'metformin' },
      { type: 'medication', medicationId: 'metformin' },
    ],
    [
      { kind: 'glucose', context: 'bedtime' },
      { type: 'glucose', context: 'bedtime' },
    ],
  ] as const)('a tap on the reminder %j opens the form %j', async (overrides, expectedRequest) => {
    const tapNotification = await renderWithDeliveredReminder(overrides);
    await tapNotification();
    expect(useEntrySheetStore.getState().request).toMatchObject(expectedRequest);
  });

  it('a tap does not discard an open entry without asking', async () => {
    const tapNotification = await renderWithDeliveredReminder();
    await act(async () => openEntrySheet({ mode: 'add', type: 'meal' }));
    fireEvent.changeText(screen.getByLabelText('Carbs'), '45');
    await tapNotification();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Carbs')).toHaveDisplayValue('45');
  });

  it('refuses a second reminder for the same item and time', async () => {
    await renderApp({ seed: ({ reminders }) => reminders.saveReminder(BASAL_REMINDER) });
    await openTab('Settings');
    await pressButton(/^Reminders/);
    await pressButton('Add reminder');
    await pressButton('Save');
    expect(screen.getByText('You already have this reminder at this time')).toBeOnTheScreen();
  });
});
