import { cn } from 'heroui-native/utils';
import { View } from 'react-native';

import { Card, Text, useIsLargeText } from '@/components';

export function SetupSteps({ steps }: { steps: readonly string[] }) {
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-4">
      <Text variant="heading">How to connect</Text>
      {steps.map((step, index) => (
        <View
          key={step}
          className={isLargeText ? 'items-start gap-1' : 'flex-row items-start gap-3'}
        >
          <View
            className={cn(
              'items-center justify-center rounded-full bg-surface-secondary',
              isLargeText ? 'size-11' : 'min-h-7 min-w-7',
            )}
          >
            <Text variant="label" className="font-semibold">
              {index + 1}
            </Text>
          </View>
          <Text selectable className={isLargeText ? 'w-full' : 'min-w-0 flex-1 pt-0.5'}>
            {step}
          </Text>
        </View>
      ))}
    </Card>
  );
}
