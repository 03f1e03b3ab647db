import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { IconComponent, Tone } from '@/components';
import type { AlertKind } from '@/domain/alerts';

interface AlertAppearance {
  icon: IconComponent;
  tone: Tone;
  /** Names the kind inside a sentence. */
  pluralName: string;
}

export const ALERT_APPEARANCE: Record<AlertKind, AlertAppearance> = {
  urgentLow: { icon: TriangleAlert, tone: 'veryLow', pluralName: 'urgent low alerts' },
  low: { icon: ArrowDown, tone: 'low', pluralName: 'low alerts' },
  high: { icon: ArrowUp, tone: 'high', pluralName: 'high alerts' },
  noReadings: { icon: WifiOff, tone: 'muted', pluralName: 'no-readings alerts' },
};
