import { cn } from 'heroui-native/utils';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import {
  Card,
  Icon,
  type IconComponent,
  Skeleton,
  StatCard,
  Text,
  useIsLargeText,
} from '@/components';
import { isAccessNeeded } from '@/domain/healthSummary';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';

import type { HealthCardContent, HealthCardId } from '../healthCardContent';
import { HEALTH_METRICS } from '../healthMetrics';

const ACCESS_PROMPT = 'Allow access in Health settings';

const CARD_ICONS: Record<HealthCardId, IconComponent> = {
  restingEnergy: HEALTH_METRICS.restingEnergy.icon,
  totalEnergy: HEALTH_METRICS.activeEnergy.icon,
  activity: HEALTH_METRICS.steps.icon,
  heartRate: HEALTH_METRICS.heartRate.icon,
};

/** The frame of a StatCard, for content other than a figure. */
function MessageCard({
  label,
  icon,
  children,
  ...cardProps
}: ComponentProps<typeof Card> & { label: string; icon: IconComponent }) {
  return (
    <Card {...cardProps} className={cn('gap-1', !useIsLargeText() && 'flex-1')}>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} tone="muted" size={16} />
        <Text variant="caption" className="shrink">
          {label}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function HealthCard({ id, label, status, figure }: HealthCardContent) {
  const { health } = useServices();
  const navigation = useAppNavigation();
  const heading = { label, icon: CARD_ICONS[id] };

  if (figure) return <StatCard {...heading} {...figure} tone="link" />;
  if (status === 'loading') {
    return (
      <MessageCard {...heading} accessible role="group" aria-label={`${label}: Loading`}>
        <Skeleton className="h-7 w-24 rounded-lg" />
        <Skeleton className="h-4 w-16 rounded-lg" />
      </MessageCard>
    );
  }
  if (status === 'failed') {
    return (
      <MessageCard
        {...heading}
        aria-label={`${label}: Could not be read. Try again`}
        onPress={() => void health.refresh()}
      >
        <Text variant="label">Could not be read</Text>
        <Text variant="label" tone="link">
          Try again
        </Text>
      </MessageCard>
    );
  }
  if (isAccessNeeded(status)) {
    const isSilent = status === 'silent';
    return (
      <MessageCard
        {...heading}
        aria-label={`${label}: ${isSilent ? 'No recent data. ' : ''}${ACCESS_PROMPT}`}
        onPress={() => navigation.navigate('Health')}
      >
        {isSilent && <Text variant="label">No recent data</Text>}
        <Text variant="label" tone="link">
          {ACCESS_PROMPT}
        </Text>
      </MessageCard>
    );
  }
  return (
    <StatCard
      {...heading}
      value="—"
      caption="No data today"
      accessibilityLabel={`${label}: No data today`}
    />
  );
}
