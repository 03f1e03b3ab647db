import { Circle, HStack, Image, Rectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  offset,
  opacity,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { SnapshotGlucose } from '@/domain/snapshot';

/**
 * Babel turns a 'widget' function into a string, which the widget extension evaluates without the
 * app. It can therefore use only its parameters and @expo/ui, and no constant from outside.
 */
export function GlucoseActivityLayout(
  glucose: SnapshotGlucose,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const SURFACE_COLOR = '#18181B';
  const MUTED_COLOR = '#9F9FA9';
  const TARGET_COLOR = '#3DD68C';
  const POINT_SIZE = 4;

  const isStale = glucose.isStale || environment.isStale === true;
  const color = isStale ? MUTED_COLOR : glucose.color;
  const arrow = isStale ? '' : glucose.arrow;
  const readingDate = new Date(glucose.readingTimeMs);

  const renderValue = (text: string, size: number) => (
    <Text
      modifiers={[
        font({ size, weight: 'bold' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.5),
        accessibilityLabel(isStale ? 'No recent glucose reading' : glucose.accessibilityText),
      ]}
    >
      {isStale ? '– –' : text}
    </Text>
  );

  const renderCaption = (text: string) => (
    <Text modifiers={[font({ size: 14 }), foregroundStyle(MUTED_COLOR), lineLimit(1)]}>{text}</Text>
  );

  // The system advances a date text by itself. It takes all the free width, so it ends its row.
  const age = (
    <HStack spacing={4} modifiers={[foregroundStyle(MUTED_COLOR)]}>
      <Image systemName="clock" size={12} modifiers={[accessibilityLabel('Age of the reading')]} />
      <Text
        date={readingDate}
        dateStyle="relative"
        modifiers={[font({ size: 14 }), monospacedDigit(), lineLimit(1)]}
      />
    </HStack>
  );

  // Offsets are measured from the centre of the stack.
  const renderSparkline = (width: number, height: number) => (
    <ZStack modifiers={[frame({ width, height }), accessibilityHidden()]}>
      <Rectangle
        modifiers={[
          foregroundStyle(TARGET_COLOR),
          opacity(0.16),
          frame({ width, height: (glucose.targetBottomY - glucose.targetTopY) * height }),
          offset({ y: ((glucose.targetTopY + glucose.targetBottomY) / 2 - 0.5) * height }),
        ]}
      />
      {glucose.points.map((point, index) => (
        <Circle
          key={index}
          modifiers={[
            foregroundStyle(point.color),
            frame({ width: POINT_SIZE, height: POINT_SIZE }),
            offset({ x: (point.x - 0.5) * (width - POINT_SIZE), y: (point.y - 0.5) * height }),
          ]}
        />
      ))}
    </ZStack>
  );

  const renderSummary = (valueSize: number) => (
    <HStack spacing={12}>
      <VStack alignment="leading" spacing={2}>
        {renderValue(`${glucose.valueText} ${arrow}`.trim(), valueSize)}
        {renderCaption(
          isStale
            ? `No reading since ${glucose.readingTimeText}`
            : `${glucose.unitText} · ${glucose.rangeText}`,
        )}
        {age}
      </VStack>
      <Spacer minLength={0} />
      {!isStale && renderSparkline(132, 68)}
    </HStack>
  );

  return {
    banner: (
      <ZStack modifiers={[padding({ all: 16 }), activityBackgroundTint(SURFACE_COLOR)]}>
        {renderSummary(44)}
      </ZStack>
    ),
    bannerSmall: (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[padding({ all: 8 }), activityBackgroundTint(SURFACE_COLOR)]}
      >
        <HStack alignment="firstTextBaseline" spacing={4}>
          {renderValue(glucose.shortValueText + arrow, 30)}
          {renderCaption(isStale ? 'No reading' : glucose.unitText)}
        </HStack>
        {age}
      </VStack>
    ),
    compactLeading: renderValue(glucose.shortValueText + arrow, 16),
    compactTrailing: (
      <Text
        date={readingDate}
        dateStyle="timer"
        modifiers={[
          font({ size: 14 }),
          foregroundStyle(MUTED_COLOR),
          monospacedDigit(),
          minimumScaleFactor(0.7),
          multilineTextAlignment('trailing'),
          frame({ width: 44 }),
        ]}
      />
    ),
    minimal: renderValue(glucose.shortValueText, 13),
    expandedBottom: <ZStack modifiers={[padding({ horizontal: 8 })]}>{renderSummary(36)}</ZStack>,
  };
}
