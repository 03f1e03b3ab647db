import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  /** Divides the bar into equal steps. */
  segmentCount?: number;
}

export function ProgressBar({ progress, accessibilityLabel, segmentCount = 1 }: ProgressBarProps) {
  const segmentFractions = Array.from({ length: segmentCount }, (_, index) =>
    Math.min(1, Math.max(0, progress * segmentCount - index)),
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      className="flex-row gap-1.5"
    >
      {segmentFractions.map((fraction, index) => (
        <View key={index} className="h-1.5 flex-1 overflow-hidden rounded-full bg-muted/25">
          <View className="h-full rounded-full bg-accent" style={{ width: `${fraction * 100}%` }} />
        </View>
      ))}
    </View>
  );
}
