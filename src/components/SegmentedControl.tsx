import { Tabs } from 'heroui-native/tabs';
import { cn } from 'heroui-native/utils';
import { useContext } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { SurfaceContext, useControlBackground, useIsLargeText } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

export interface SelectionProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group of options. */
  accessibilityLabel: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SelectionProps<Value>) {
  const isOnSurface = useContext(SurfaceContext);
  const isLargeText = useIsLargeText();
  const background = useControlBackground();

  function selectOption(key: string) {
    const option = options.find((candidate) => String(candidate.value) === key);
    if (option) onChange(option.value);
  }

  return (
    <Tabs value={String(value)} onValueChange={selectOption}>
      <Tabs.List
        aria-label={accessibilityLabel}
        className={cn('flex-wrap items-stretch gap-0 self-stretch p-0', background)}
      >
        {options.map((option) => (
          <Tabs.Trigger
            key={option.value}
            value={String(option.value)}
            aria-label={option.accessibilityLabel ?? option.label}
            className={cn(
              'min-h-11 items-stretch px-1 py-1',
              isLargeText ? 'max-w-full min-w-1/2 grow' : 'flex-1',
            )}
          >
            <View
              className={cn(
                'flex-1 items-center justify-center rounded-[20px] border border-transparent px-1',
                option.value === value && 'bg-segment',
                option.value === value && !isOnSurface && 'border-muted/50',
              )}
            >
              <Text
                variant="label"
                tone={option.value === value ? 'foreground' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
    </Tabs>
  );
}
