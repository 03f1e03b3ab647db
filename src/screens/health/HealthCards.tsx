import { useCallback } from 'react';

import { CardRow } from '@/components';
import type { Services } from '@/services/services';
import { useServices } from '@/stores/ServicesContext';
import { useQuery } from '@/stores/useQuery';
import { useServiceState } from '@/stores/useServiceState';

import { HealthCard } from './components/HealthCard';
import { listHealthCards } from './healthCardContent';

export function HealthCards() {
  const summary = useServiceState(useServices().health.summary);
  const queryCards = useCallback(
    ({ diary, profile }: Services) =>
      listHealthCards(summary, diary.listDayEntries(summary.dayIndex), profile.getFormatter()),
    [summary],
  );
  const cards = useQuery(queryCards, ['entries', 'profile']);
  const rows = [cards.slice(0, 2), cards.slice(2)].filter((row) => row.length > 0);
  return rows.map((row, rowIndex) => (
    <CardRow key={rowIndex}>
      {row.map((card) => (
        <HealthCard key={card.id} {...card} />
      ))}
    </CardRow>
  ));
}
