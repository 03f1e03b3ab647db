import { ListGroup } from 'heroui-native/list-group';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { SurfaceContext, useControlBackground } from './theme';

interface SettingsGroupProps {
  title?: string;
  /** Explanation under the group. */
  footer?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, footer, children }: SettingsGroupProps) {
  const background = useControlBackground();
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="caption" role="heading" className="px-3 pt-1">
          {title}
        </Text>
      ) : null}
      <ListGroup className={cn('p-0', background)}>
        {/* Every row draws a top separator. The offset clips that of the first rendered row. */}
        <View className="-mt-px">
          <SurfaceContext value>{children}</SurfaceContext>
        </View>
      </ListGroup>
      {footer ? (
        <Text variant="caption" className="px-3 pb-1">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
