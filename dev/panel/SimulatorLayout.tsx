import { type ReactNode, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

const PHONE_WIDTH = 390;
const PANEL_WIDTH = 440;

interface SimulatorLayoutProps {
  app: ReactNode;
  panel: ReactNode;
}

/** Shows `panel` beside a phone-sized `app` on a wide window, and behind a handle on a narrow one. */
export function SimulatorLayout({ app, panel }: SimulatorLayoutProps) {
  const isWide = useWindowDimensions().width >= PHONE_WIDTH + PANEL_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const insets = initialWindowMetrics?.insets;

  return (
    <View className="flex-1 flex-row justify-center bg-surface-secondary">
      <View
        className="flex-1 overflow-hidden border-border"
        style={isWide && { maxWidth: PHONE_WIDTH + 2, borderLeftWidth: 1, borderRightWidth: 1 }}
      >
        {app}
      </View>
      {isWide && <View style={{ width: PANEL_WIDTH }}>{panel}</View>}
      {!isWide && isPanelOpen && (
        <View
          className="absolute inset-0 bg-surface-secondary"
          style={{ paddingTop: insets?.top, paddingBottom: insets?.bottom }}
        >
          {panel}
        </View>
      )}
      {!isWide && (
        <Pressable
          role="button"
          aria-label={isPanelOpen ? 'Close simulator' : 'Open simulator'}
          hitSlop={{ left: 12 }}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          className="absolute top-1/2 right-0 h-14 w-3.5 rounded-l-lg bg-muted opacity-60"
        />
      )}
    </View>
  );
}
