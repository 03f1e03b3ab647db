import { Switch } from 'heroui-native/switch';
import { cn } from 'heroui-native/utils';
import { View } from 'react-native';

export interface ToggleProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
}

/** The root is a transparent touch target of 44 points, and its background is the track. */
export function Toggle({ value, onValueChange, accessibilityLabel, isDisabled }: ToggleProps) {
  const trackColor = value ? 'bg-accent' : 'bg-border';
  return (
    <Switch
      aria-label={accessibilityLabel}
      isSelected={value}
      onSelectedChange={onValueChange}
      isDisabled={isDisabled}
      isAnimatedStyleActive={false}
      background={<View className={cn('h-7 rounded-full', trackColor)} />}
      className="-my-1.5 h-11 rounded-none active:opacity-70"
    >
      <Switch.Thumb className="size-6" />
    </Switch>
  );
}
