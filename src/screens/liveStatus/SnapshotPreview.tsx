import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { ScopedTheme } from 'uniwind';

import { Text, useIsLargeText } from '@/components';
import { formatAge } from '@/domain/formatter';
import { isSnapshotStale, SNAPSHOT_COLORS, type SnapshotGlucose } from '@/domain/snapshot';

const SPARKLINE_HEIGHT = 68;
const POINT_RADIUS = 2;

function formatPercent(fraction: number): string {
  return `${fraction * 100}%`;
}

function Sparkline({ glucose }: { glucose: SnapshotGlucose }) {
  // Insets the points, so that the first and the last are not clipped.
  const getX = (x: number) => formatPercent(0.03 + x * 0.94);
  return (
    <Svg width="100%" height={SPARKLINE_HEIGHT}>
      <Rect
        width="100%"
        y={glucose.targetTopY * SPARKLINE_HEIGHT}
        height={(glucose.targetBottomY - glucose.targetTopY) * SPARKLINE_HEIGHT}
        fill={SNAPSHOT_COLORS.inRange}
        fillOpacity={0.16}
      />
      {glucose.points.map(({ x, y, color }, index) => (
        <Circle key={index} cx={getX(x)} cy={y * SPARKLINE_HEIGHT} r={POINT_RADIUS} fill={color} />
      ))}
    </Svg>
  );
}

interface SnapshotPreviewProps {
  glucose: SnapshotGlucose | null;
  nowMs: number;
  /** Names the surface, for screen readers. */
  label: string;
}

/** Draws a snapshot as the lock screen and the watch do at `nowMs`, always on a dark background. */
export function SnapshotPreview({ glucose, nowMs, label }: SnapshotPreviewProps) {
  const isLargeText = useIsLargeText();
  const fresh = glucose && !isSnapshotStale(glucose, nowMs) ? glucose : null;
  const emptyText = glucose ? `No reading since ${glucose.readingTimeText}` : 'No readings';
  const ageText = glucose ? formatAge(glucose.readingTimeMs, nowMs) : null;
  const spokenParts = [fresh?.accessibilityText ?? emptyText, ageText].filter(Boolean);

  return (
    <ScopedTheme theme="dark">
      <View
        accessible
        role="img"
        aria-label={`${label}: ${spokenParts.join(', ')}`}
        className={`gap-4 rounded-3xl bg-surface p-4 ${isLargeText ? '' : 'flex-row items-center'}`}
      >
        <View className="shrink">
          <Text variant="display" tone="muted" style={fresh && { color: fresh.color }}>
            {fresh ? `${fresh.valueText}\u00A0${fresh.arrow}`.trim() : '– –'}
          </Text>
          <Text variant="label" tone="muted">
            {fresh ? `${fresh.unitText} · ${fresh.rangeText}` : emptyText}
          </Text>
          {ageText && <Text variant="caption">{ageText}</Text>}
        </View>
        {fresh && (
          <View className={isLargeText ? '' : 'min-w-20 flex-1'}>
            <Sparkline glucose={fresh} />
          </View>
        )}
      </View>
    </ScopedTheme>
  );
}
