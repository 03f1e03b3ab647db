import { cn } from 'heroui-native/utils';
import { useRef, type ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
// This ScrollView takes part in gesture handling, so it also scrolls inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import type { SelectionProps } from './SegmentedControl';
import { Text } from './Text';
import { useControlBackground } from './theme';

const SCREEN_PADDING = 16;
const SCROLL_PROPS = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  style: { marginHorizontal: -SCREEN_PADDING, flexGrow: 0, flexShrink: 0 },
  contentContainerStyle: { paddingHorizontal: SCREEN_PADDING, gap: 8 },
} as const;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for an independent toggle. */
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  onLayout?: ViewProps['onLayout'];
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel = label,
  onLayout,
}: ChipProps) {
  const background = useControlBackground();
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onLayout={onLayout}
      className="min-h-11 min-w-11 justify-center active:opacity-60"
    >
      <View
        className={cn(
          'min-h-9 items-center justify-center rounded-3xl px-3.5 py-1.5',
          isSelected ? 'bg-foreground' : background,
        )}
      >
        <Text variant="label" className={isSelected ? 'text-background' : undefined}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** A horizontally scrolling row that extends through its container's padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return <ScrollView {...SCROLL_PROPS}>{children}</ScrollView>;
}

/** A scrolling row of chips, of which one is selected. It opens scrolled to the selection. */
export function FilterChips<Value extends string | number | null>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SelectionProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);

  function revealChip(chipX: number) {
    scrollRef.current?.scrollTo({ x: Math.max(0, chipX - 8 * SCREEN_PADDING), animated: false });
  }

  return (
    <ScrollView ref={scrollRef} {...SCROLL_PROPS}>
      <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row gap-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            accessibilityLabel={option.accessibilityLabel}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => {
              if (option.value === value) revealChip(nativeEvent.layout.x);
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
}
