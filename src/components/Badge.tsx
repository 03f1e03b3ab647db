import { cn } from 'heroui-native/utils';
import { View } from 'react-native';
import { Text } from './Text';
import { TONE_CLASSES, type Tone } from './theme';

/** A short status in its colour on a faint pill, such as "In range". */
export function Badge({ label, tone = 'muted' }: { label: string; tone?: Tone }) {
  return (
    <View className={cn('max-w-full self-start rounded-3xl px-3 py-1.5', TONE_CLASSES[tone].tint)}>
      <Text variant="label" tone={tone} className="text-center">
        {label}
      </Text>
    </View>
  );
}
