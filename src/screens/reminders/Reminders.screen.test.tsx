import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';
import type { ReminderValues } from '@/services/reminder.service';
import { openEntrySheet, useEntrySheetStore } from '@/stores/entrySheet.store';

import { flushUpdates, openTab, pressButton, renderApp } from '../../../test/support/renderApp';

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
