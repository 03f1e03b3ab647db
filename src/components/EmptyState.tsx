import { View } from 'react-native';
import { Button } from './Button';
import { IconTile, type IconComponent } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-4 px-2 py-8">
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="max-w-full gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} className="max-w-full px-6" />}
    </View>
  );
}
