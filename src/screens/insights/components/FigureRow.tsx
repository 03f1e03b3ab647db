import { cn } from 'heroui-native/utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text, type Tone, useIsLargeText, ValueText } from '@/components';
import type { Figure } from '@/domain/statistics/figures';

interface FigureRowProps {
  label: string;
  explanation?: string;
  value: string;
  unit?: string;
  tone?: Tone;
  /** Shows `value` as a muted remark instead of a figure. */
  isPlaceholder?: boolean;
  leading?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 border-t border-separator py-2.5';

/** A label and its explanation, with a figure at the end of the row. It belongs in a `FigureList`. */
export function FigureRow(props: FigureRowProps) {
  const { label, explanation, value, unit, tone, isPlaceholder, leading, onPress } = props;
  const isStacked = useIsLargeText();
  const content = (
    <>
      {leading}
      <View className={cn('flex-1', isStacked ? 'gap-1' : 'flex-row items-center gap-3')}>
        <View className={isStacked ? undefined : 'flex-1'}>
          <Text variant="bodyStrong">{label}</Text>
          {explanation ? <Text variant="caption">{explanation}</Text> : null}
        </View>
        {isPlaceholder ? (
          <Text variant="label" tone="muted" className="font-normal">
            {value}
          </Text>
        ) : (
          <ValueText
            variant="heading"
            className="font-bold"
            value={value}
            unit={unit}
            tone={tone}
          />
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="group" className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={cn(ROW_CLASSES, 'active:opacity-60')}
    >
      {content}
      <Icon icon={ChevronRight} tone="muted" />
    </Pressable>
  );
}

/** Every row draws a top separator; the offset clips that of the first. */
export function FigureList({ children }: { children: ReactNode }) {
  return (
    <View className="-my-2 overflow-hidden">
      <View className="-mt-px">{children}</View>
    </View>
  );
}

export function FigureRows({ figures }: { figures: readonly Figure[] }) {
  return (
    <FigureList>
      {figures.map((figure) => (
        <FigureRow key={figure.label} {...figure} />
      ))}
    </FigureList>
  );
}
