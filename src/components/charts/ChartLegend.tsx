import { View } from 'react-native';

import { Text } from '../Text';
import { type ColorName, useThemeColors } from '../theme';

export interface LegendItem {
  label: string;
  color: ColorName;
  opacity?: number;
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }) {
  const colors = useThemeColors();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(({ label, color, opacity }) => (
        <View key={label} className="max-w-full flex-row items-center gap-1.5">
          <View
            className="size-2.5 rounded-full"
            style={{ backgroundColor: colors[color], opacity }}
          />
          <Text variant="caption" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
