import type { EntryOf } from '@/domain/entries';

export function MealResponse(_props: { meal: EntryOf<'meal'> }) {
  return null;
}
