import { View } from 'react-native';

import { Text } from '../Text';

export const AXIS_LABEL_HEIGHT = 18;
const LABEL_WIDTH = 96;
const ALIGNMENTS = {
  start: { className: 'items-start', offset: 0 },
  middle: { className: 'items-center', offset: LABEL_WIDTH / 2 },
  end: { className: 'items-end', offset: LABEL_WIDTH },
};

/** Text in a chart has a fixed size; the chart's summary serves large-text users. */
export const FIXED_TEXT_PROPS = {
  allowFontScaling: false,
  style: { fontSize: 13, lineHeight: AXIS_LABEL_HEIGHT },
};

interface AxisLabelProps {
  text: string;
  x: number;
  /** The vertical centre of the label. */
  y: number;
  /** Which part of the text lies at `x`. */
  anchor?: keyof typeof ALIGNMENTS;
}

export function AxisLabel({ text, x, y, anchor = 'middle' }: AxisLabelProps) {
  const { className, offset } = ALIGNMENTS[anchor];
  return (
    <View
      pointerEvents="none"
      className={`absolute justify-center ${className}`}
      style={{
        left: x - offset,
        top: y - AXIS_LABEL_HEIGHT / 2,
        width: LABEL_WIDTH,
        height: AXIS_LABEL_HEIGHT,
      }}
    >
      <Text variant="caption" {...FIXED_TEXT_PROPS} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}
