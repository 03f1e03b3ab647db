import { Chip as HeroChip } from 'heroui-native/chip';
import { cn } from 'heroui-native/utils';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutRectangle, type ViewProps } from 'react-native';
// This ScrollView takes part in gesture handling, so it also scrolls inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { PillBackground } from './PillBackground';
import type { SelectionProps } from './SegmentedControl';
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
    <HeroChip
      variant="tertiary"
      color="default"
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onLayout={onLayout}
      background={<PillBackground className={isSelected ? 'bg-foreground' : background} />}
      className="min-h-11 max-w-full min-w-11 self-auto rounded-none px-3.5 py-2.5 active:opacity-60"
    >
      <HeroChip.Label className={cn('shrink', isSelected ? 'text-background' : 'text-foreground')}>
        {label}
      </HeroChip.Label>
    </HeroChip>
  );
}

/** A horizontally scrolling row that extends through its container's padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return <ScrollView {...SCROLL_PROPS}>{children}</ScrollView>;
}

/** A scrolling row of chips, of which one is selected. It scrolls to centre the selection. */
export function FilterChips<Value extends string | number | null>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SelectionProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const chipLayoutsRef = useRef(new Map<Value, LayoutRectangle>());
  const { width: windowWidth } = useWindowDimensions();

  const centerSelectedChip = useCallback(() => {
    const layout = chipLayoutsRef.current.get(value);
    if (!layout) return;
    const chipCenterX = SCREEN_PADDING + layout.x + layout.width / 2;
    scrollRef.current?.scrollTo({ x: Math.max(0, chipCenterX - windowWidth / 2), animated: false });
  }, [value, windowWidth]);

  useEffect(() => centerSelectedChip(), [centerSelectedChip]);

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
              chipLayoutsRef.current.set(option.value, nativeEvent.layout);
              if (option.value === value) centerSelectedChip();
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
}
