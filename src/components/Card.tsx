import { Card as HeroCard } from 'heroui-native/card';
import { PressableFeedback } from 'heroui-native/pressable-feedback';
import { cn } from 'heroui-native/utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SurfaceContext, useControlBackground } from './theme';

export interface CardProps extends ViewProps {
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?: () => void;
}

export function Card({ onPress, className, children, ...props }: CardProps) {
  const cardClassName = cn('gap-3 rounded-3xl p-4', useControlBackground(), className);
  const content = <SurfaceContext value>{children}</SurfaceContext>;
  if (!onPress) {
    return (
      <HeroCard className={cardClassName} {...props}>
        {content}
      </HeroCard>
    );
  }
  return (
    <PressableFeedback role="button" onPress={() => onPress()} className={cardClassName} {...props}>
      <PressableFeedback.Highlight />
      {content}
    </PressableFeedback>
  );
}

interface ChartCardProps {
  title: string;
  /** Muted text at the end of the title row, such as the source and coverage. */
  caption?: string;
  /** Makes the title row a button with a chevron. The chart keeps its own gestures. */
  onPress?: () => void;
  children: ReactNode;
  testID?: string;
}

export function ChartCard({ title, caption, onPress, children, testID }: ChartCardProps) {
  const heading = (
    <View className="shrink grow flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="heading" role="heading" className="shrink">
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" className="shrink">
          {caption}
        </Text>
      ) : null}
    </View>
  );
  return (
    <Card testID={testID}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className="-my-2 min-h-11 flex-row items-center gap-2 active:opacity-60"
        >
          {heading}
          <Icon icon={ChevronRight} tone="muted" />
        </Pressable>
      ) : (
        <View className="flex-row">{heading}</View>
      )}
      {children}
    </Card>
  );
}

export function Divider() {
  return <View className="h-px bg-separator" />;
}
