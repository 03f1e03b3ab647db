import { View } from 'react-native';

import { Badge, Card, Divider, IconTile, Text } from '@/components';
import { formatAge } from '@/domain/formatter';
import { getSourceName } from '@/domain/sensor';
import { useServices } from '@/stores/ServicesContext';
import { useNowMs } from '@/stores/useNow';

import type { Connection } from '../hooks/useConnection';
import { getSourceTitle, SOURCE_ICONS } from '../sourceGuides';

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="flex-row flex-wrap justify-between gap-x-3"
    >
      <Text tone="muted">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

export function ConnectionCard({ connection }: { connection: Connection }) {
  const { selection, state, label, tone, lastReadingMs, lastSyncMs } = connection;
  const { operatingSystem } = useServices().adapters;
  const nowMs = useNowMs();
  const describeAge = (timeMs: number | null) =>
    timeMs === null ? 'None yet' : formatAge(timeMs, nowMs);
  return (
    <Card testID="sensor-connection">
      <View className="items-center gap-3 py-3">
        <IconTile icon={SOURCE_ICONS[selection.kind]} tone={tone} size="large" />
        <Text variant="title" className="max-w-full text-center">
          {getSourceName(selection)}
        </Text>
        <View aria-live="polite" className="max-w-full">
          <Badge label={label} tone={tone} />
        </View>
        {state === 'waiting' && (
          <Text variant="caption" className="text-center">
            The first reading can take a few minutes, and longer while a new sensor warms up.
          </Text>
        )}
      </View>
      <Divider />
      <DetailRow label="Source" value={getSourceTitle(selection.kind, operatingSystem)} />
      <DetailRow label="Last reading" value={describeAge(lastReadingMs)} />
      <DetailRow label="Last sync" value={describeAge(lastSyncMs)} />
    </Card>
  );
}
