import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

interface SettingsGroupProps {
  title?: string;
  /** Explanation under the group. */
  footer?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, footer, children }: SettingsGroupProps) {
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="caption" role="heading" className="px-3 pt-1">
          {title}
        </Text>
      ) : null}
      <Card className="p-0">
        {/* Every row draws a top separator. The offset clips that of the first rendered row. */}
        <View className="-mt-px">{children}</View>
      </Card>
      {footer ? (
        <Text variant="caption" className="px-3 pb-1">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
