import { cn } from 'heroui-native/utils';
import { View } from 'react-native';

/** Draws a pill of 36 points behind a control whose touch target is 44 points high. */
export function PillBackground({ className }: { className: string }) {
  return <View className={cn('absolute inset-x-0 inset-y-1 rounded-3xl', className)} />;
}
