import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// The screen's and the card's padding on both sides: the width before the first layout event.
const DEFAULT_HORIZONTAL_INSET = 64;
const LONG_PRESS_MS = 150;

interface ChartFrameProps {
  height: number;
  /** What a screen reader says instead of the drawing. */
  summary: string;
  /** Draws the chart. A moving cursor does not call it again. */
  children: (width: number) => ReactNode;
  /** Draws the cursor while a finger is at `x`. Without it the chart has no gesture. */
  renderCursor?: (x: number, width: number) => ReactNode;
  testID?: string;
}

/** A hold or a horizontal drag moves the cursor; a vertical drag is left to the scroll view. */
function createCursorGesture(setCursorX: (x: number | null) => void) {
  const createPan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart(({ x }) => setCursorX(x))
      .onUpdate(({ x }) => setCursorX(x))
      .onEnd(() => setCursorX(null));
  return Gesture.Race(
    createPan().activeOffsetX([-8, 8]).failOffsetY([-12, 12]),
    createPan().activateAfterLongPress(LONG_PRESS_MS),
  );
}

function CursorLayer({ renderCursor }: { renderCursor: (x: number) => ReactNode }) {
  const [cursorX, setCursorX] = useState<number | null>(null);
  const gesture = useMemo(() => createCursorGesture(setCursorX), []);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0">
        {cursorX !== null && renderCursor(cursorX)}
      </View>
    </GestureDetector>
  );
}

export function ChartFrame({ height, summary, children, renderCursor, testID }: ChartFrameProps) {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || windowWidth - DEFAULT_HORIZONTAL_INSET;
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      testID={testID}
      style={{ height }}
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
    >
      {children(width)}
      {renderCursor && <CursorLayer renderCursor={(x) => renderCursor(x, width)} />}
    </View>
  );
}
