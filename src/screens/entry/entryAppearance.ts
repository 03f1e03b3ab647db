import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Syringe from 'lucide-react-native/icons/syringe';
import TestTube from 'lucide-react-native/icons/test-tube';
import Weight from 'lucide-react-native/icons/weight';
import Wheat from 'lucide-react-native/icons/wheat';

import type { IconComponent, Tone } from '@/components';
import type { Entry, EntryType } from '@/domain/entries';

export interface EntryAppearance {
  icon: IconComponent;
  tone: Tone;
}

export const ENTRY_TYPE_APPEARANCE: Record<EntryType, EntryAppearance> = {
  meal: { icon: Wheat, tone: 'carbs' },
  glucose: { icon: Droplet, tone: 'inRange' },
  insulin: { icon: Syringe, tone: 'insulin' },
  medication: { icon: Pill, tone: 'insulin' },
  bloodPressure: { icon: Gauge, tone: 'link' },
  weight: { icon: Weight, tone: 'link' },
  heartRate: { icon: HeartPulse, tone: 'link' },
  activity: { icon: Footprints, tone: 'link' },
  labA1c: { icon: FlaskConical, tone: 'link' },
  ketones: { icon: TestTube, tone: 'link' },
  note: { icon: StickyNote, tone: 'muted' },
};

export const BASAL_APPEARANCE: EntryAppearance = { icon: Moon, tone: 'insulin' };
export const LOW_TREATMENT_APPEARANCE: EntryAppearance = { icon: CupSoda, tone: 'carbs' };

export function getEntryAppearance(entry: Entry): EntryAppearance {
  if (entry.type === 'insulin' && entry.kind === 'basal') return BASAL_APPEARANCE;
  if (entry.type === 'meal' && entry.isLowTreatment) return LOW_TREATMENT_APPEARANCE;
  return ENTRY_TYPE_APPEARANCE[entry.type];
}
