import { useCallback } from 'react';

import { ChartCard, StatColumns } from '@/components';
import type { EntryOf } from '@/domain/entries';
import { formatOptionalGlucose } from '@/domain/statistics/descriptions';
import type { Services } from '@/services/services';
import { useFormatter } from '@/stores/useFormatter';
import { useQuery } from '@/stores/useQuery';

import { ResponseChart } from './components/ResponseChart';

/** Glucose in the 3 hours after a saved meal. Renders nothing until a reading follows it. */
export function MealResponse({ meal }: { meal: EntryOf<'meal'> }) {
  const formatter = useFormatter();
  const queryResponse = useCallback(
    (services: Services) => services.insights.getMealResponse(meal),
    [meal],
  );
  const response = useQuery(queryResponse, ['entries', 'readings']);
  if (!response) return null;
  const source = response.source === 'sensor' ? 'Sensor' : 'Finger pricks';
  return (
    <ChartCard title="After this meal" caption={`${source}, ${formatter.glucoseUnitLabel}`}>
      <ResponseChart responses={[response]} />
      <StatColumns
        stats={[
          { label: 'Before', value: formatOptionalGlucose(response.before, formatter) },
          { label: 'Highest', value: formatter.formatGlucoseValue(response.peak.glucose) },
          { label: '3 h after', value: formatOptionalGlucose(response.after, formatter) },
        ]}
      />
    </ChartCard>
  );
}
