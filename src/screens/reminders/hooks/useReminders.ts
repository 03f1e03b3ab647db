import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

export function useReminders() {
  const { reminders, medications } = useServices();
  // listReminders combines these two lists.
  useServiceState(reminders.items);
  useServiceState(medications.items);
  const allReminders = reminders.listReminders();
  return {
    ...useServiceState(reminders.status),
    dailyReminders: allReminders.filter(({ kind }) => kind !== 'afterMeal'),
    afterMealReminder: allReminders.find(({ kind }) => kind === 'afterMeal'),
    enabledCount: allReminders.filter(({ isEnabled }) => isEnabled).length,
  };
}
