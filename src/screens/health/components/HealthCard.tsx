import { cn } from 'heroui-native/utils';
import { View } from 'react-native';

import {
  Card,
  Icon,
  type IconComponent,
  Skeleton,
  StatCard,
  Text,
  type Tone,
  useIsLargeText,
} from '@/components';
import { isAccessNeeded } from '@/domain/healthSummary';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';

import type { HealthCardContent, HealthCardId } from '../healthCardContent';
import { HEALTH_METRICS } from '../healthMetrics';

const ACCESS_PROMPT = 'Allow access in Health settings';

// The glucose colours carry a meaning on Today, so these icons use none of them.
const CARD_ICONS: Record<HealthCardId, IconComponent> = {
  restingEnergy: HEALTH_METRICS.restingEnergy.icon,
  totalEnergy: HEALTH_METRICS.activeEnergy.icon,
  activity: HEALTH_METRICS.steps.icon,
  heartRate: HEALTH_METRICS.heartRate.icon,
};
const ICON_TONE: Tone = 'link';

export function HealthCard({ id, label, status, figure }: HealthCardContent) {
  const { health } = useServices();
  const navigation = useAppNavigation();
  const widthClassName = useIsLargeText() ? undefined : 'flex-1';
  const stat = { label, icon: CARD_ICONS[id], tone: ICON_TONE };

  if (figure) return <StatCard {...stat} {...figure} />;
  if (status === 'loading') return <Skeleton className={cn('h-26 rounded-3xl', widthClassName)} />;
  if (status === 'failed') {
    const caption = 'Not read. Tap to try again';
    return (
      <StatCard
        {...stat}
        value="—"
        caption={caption}
        accessibilityLabel={`${label}: ${caption}`}
        onPress={() => void health.refresh()}
      />
    );
  }
  if (!isAccessNeeded(status)) {
    return (
      <StatCard
        {...stat}
        value="—"
        caption="No data today"
        accessibilityLabel={`${label}: No data today`}
      />
    );
  }
  return (
    <Card
      aria-label={`${label}: ${status === 'silent' ? 'No recent data. ' : ''}${ACCESS_PROMPT}`}
      onPress={() => navigation.navigate('Health')}
      className={cn('gap-1', widthClassName)}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon icon={stat.icon} tone="muted" size={16} />
        <Text variant="caption" className="shrink">
          {label}
        </Text>
      </View>
      {status === 'silent' && <Text variant="label">No recent data</Text>}
      <Text variant="label" tone="link">
        {ACCESS_PROMPT}
      </Text>
    </Card>
  );
}
