import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, IconTile, type IconComponent } from './Icon';
import { Text } from './Text';
import { useIsLargeText, type Tone } from './theme';
import { ValueText } from './ValueText';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
  icon?: IconComponent;
  /** Colour of the icon. */
  tone?: Tone;
  /** Replaces the default spoken text, "label: value unit". */
  accessibilityLabel?: string;
  testID?: string;
}

function describeStat({ label, value, unit }: Stat): string {
  return `${label}: ${value}${unit ? ` ${unit}` : ''}`;
}

interface StatCardProps extends Stat {
  caption?: string;
  onPress?: () => void;
}

/** One figure with its label. Two of them share a `CardRow`. */
export function StatCard(props: StatCardProps) {
  const { label, value, unit, icon, tone, caption, onPress, accessibilityLabel, testID } = props;
  const description = caption ? `${describeStat(props)}. ${caption}` : describeStat(props);
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={accessibilityLabel ?? description}
      onPress={onPress}
      testID={testID}
      className={cn('gap-0.5', !useIsLargeText() && 'flex-1')}
    >
      <View className="flex-row items-center gap-1.5">
        {icon && <Icon icon={icon} tone={tone ?? 'muted'} size={16} />}
        <Text variant="caption" className="shrink">
          {label}
        </Text>
      </View>
      <ValueText variant="title" value={value} unit={unit} />
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}

/** Lays out cards side by side, and stacks them at large text sizes. */
export function CardRow({ children }: { children: ReactNode }) {
  return <View className={cn('gap-3', !useIsLargeText() && 'flex-row')}>{children}</View>;
}

/** Divided statistic columns for use inside a card; rows at large text sizes. */
export function StatColumns({ stats }: { stats: readonly Stat[] }) {
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? 'gap-3' : 'flex-row'}>
      {stats.map((stat, index) => (
        <View
          key={stat.label}
          accessible
          role="group"
          aria-label={stat.accessibilityLabel ?? describeStat(stat)}
          testID={stat.testID}
          className={cn(
            'items-center',
            isStacked ? 'flex-row gap-3' : 'flex-1 gap-1 px-1',
            !isStacked && index > 0 && 'border-l border-separator',
          )}
        >
          {stat.icon && <IconTile icon={stat.icon} tone={stat.tone} size="small" />}
          <View className={isStacked ? 'flex-1' : 'items-center'}>
            <ValueText value={stat.value} unit={stat.unit} />
            <Text variant="overline" className={isStacked ? undefined : 'text-center'}>
              {stat.label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
