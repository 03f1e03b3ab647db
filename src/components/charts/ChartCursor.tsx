import { View } from 'react-native';

import { Text } from '../Text';
import { FIXED_TEXT_PROPS } from './AxisLabel';

const LABEL_MARGIN = 10;

interface ChartCursorProps {
  x: number;
  /** Marks the selected point. */
  y?: number;
  width: number;
  height: number;
  title: string;
  detail?: string;
}

/** A vertical line with a label on the side that has more room. */
export function ChartCursor({ x, y, width, height, title, detail }: ChartCursorProps) {
  const labelPosition =
    x > width / 2 ? { right: width - x + LABEL_MARGIN } : { left: x + LABEL_MARGIN };
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <View className="absolute w-px bg-foreground" style={{ left: x - 0.5, height }} />
      {y !== undefined && (
        <View
          className="absolute size-3.5 rounded-full border-2 border-surface bg-foreground"
          style={{ left: x - 7, top: y - 7 }}
        />
      )}
      <View className="absolute top-0 rounded-xl bg-foreground px-2.5 py-1.5" style={labelPosition}>
        <Text variant="label" {...FIXED_TEXT_PROPS} className="font-bold text-background">
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" {...FIXED_TEXT_PROPS} className="text-background">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
