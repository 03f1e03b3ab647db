import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useCallback, useState } from 'react';

import { Card, EmptyState, SegmentedControl, Text } from '@/components';
import { GlucoseChart } from '@/components/charts/GlucoseChart';
import { isTimelineEmpty } from '@/domain/charts/timeline';
import { getTargetRange } from '@/domain/profile';
import { HOUR_MS } from '@/domain/time';
import type { Services } from '@/services/services';
import { openEntrySheet } from '@/stores/entrySheet.store';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';
import { useQuery } from '@/stores/useQuery';

import { LatestGlucoseValue } from './LatestGlucoseValue';

const FULL_SPAN_HOURS = 24;
const SPAN_OPTIONS = [3, 6, 12, FULL_SPAN_HOURS].map((hours) => ({
  value: hours,
  label: `${hours} h`,
}));

export function GlucoseCard() {
  const profile = useProfile();
  const formatter = useFormatter();
  const [spanHours, setSpanHours] = useState(FULL_SPAN_HOURS);
  const queryGlucose = useCallback(
    ({ today, time }: Services) => {
      const latest = today.getLatestGlucose();
      return {
        latest,
        nowMs: time.getNow().timeMs,
        // Only a sensor fills a shorter span.
        timeline: today.getRecentTimeline(
          (latest?.source === 'sensor' ? spanHours : FULL_SPAN_HOURS) * HOUR_MS,
        ),
        hasEntriesToday: today.getTodayLog().entries.length > 0,
      };
    },
    [spanHours],
  );
  const { latest, nowMs, timeline, hasEntriesToday } = useQuery(queryGlucose, [
    'readings',
    'entries',
    'minute',
  ]);
  const target = getTargetRange(profile);

  if (!latest && isTimelineEmpty(timeline)) {
    return (
      <Card>
        <EmptyState
          icon={NotebookPen}
          title={hasEntriesToday ? 'No glucose yet today' : 'No entries yet — tap + to log'}
          message="Glucose, meals and doses appear here on a 24-hour chart."
          action={{
            label: 'Log glucose',
            onPress: () => openEntrySheet({ mode: 'add', type: 'glucose' }),
          }}
        />
      </Card>
    );
  }
  return (
    <Card>
      {latest ? (
        <LatestGlucoseValue {...{ latest, nowMs, target, formatter }} />
      ) : (
        <Text variant="heading">No recent glucose</Text>
      )}
      <GlucoseChart
        {...{ timeline, target, formatter }}
        isLive={latest?.source === 'sensor' && !latest.isStale}
      />
      {latest?.source === 'sensor' && (
        <SegmentedControl
          accessibilityLabel="Hours shown"
          options={SPAN_OPTIONS}
          value={spanHours}
          onChange={setSpanHours}
        />
      )}
    </Card>
  );
}
