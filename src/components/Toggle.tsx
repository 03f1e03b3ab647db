import { cn } from 'heroui-native/utils';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;
const TRANSITION_MS = 150;

export interface ToggleProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
}

/** heroui's Switch is not used, because it always sets `aria-valuetext`, which is invalid here. */
export function Toggle({ value, onValueChange, accessibilityLabel, isDisabled }: ToggleProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      className={cn('-my-1.5 h-11 justify-center active:opacity-70', isDisabled && 'opacity-50')}
    >
      <View className={cn('w-12 rounded-full p-0.5', value ? 'bg-accent' : 'bg-border')}>
        <Animated.View style={[{ alignSelf: 'flex-start' }, thumbStyle]}>
          <View className="size-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
