import { Pressable, type PressableProps, View } from 'react-native';

import {
  type IconComponent,
  IconTile,
  Text,
  type Tone,
  useIsLargeText,
  ValueText,
} from '@/components';

const NOTE_LINE_COUNT = 2;

interface RowContentProps extends PressableProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  /** Shown under the title. */
  details: (string | null)[];
  note?: string;
  value: string;
  unit: string;
  valueTone?: Tone;
}

/** The layout of every diary row. A screen reader speaks it as one button. */
export function RowContent({
  icon,
  tone,
  title,
  details,
  note,
  value,
  unit,
  valueTone,
  ...pressableProps
}: RowContentProps) {
  const isLargeText = useIsLargeText();
  const spokenParts = [title, `${value} ${unit}`.trim(), ...details, note];

  return (
    <Pressable
      role={pressableProps.onPress ? 'button' : 'group'}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2.5 active:bg-foreground/5"
      {...pressableProps}
    >
      {/* At large text sizes the words need the icon's width. */}
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="bodyStrong" className={isLargeText ? 'w-full' : 'shrink grow basis-20'}>
            {title}
          </Text>
          {value !== '' && (
            <ValueText
              value={value}
              unit={unit}
              tone={valueTone}
              variant="heading"
              className="shrink font-bold"
            />
          )}
        </View>
        <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
        {note ? (
          <Text variant="caption" tone="foreground" numberOfLines={NOTE_LINE_COUNT}>
            {note}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
