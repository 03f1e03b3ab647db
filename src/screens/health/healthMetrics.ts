import Bed from 'lucide-react-native/icons/bed';
import Flame from 'lucide-react-native/icons/flame';
import Timer from 'lucide-react-native/icons/timer';

import type { IconComponent } from '@/components';
import type { SwitchedReadMetric, WriteMetric } from '@/domain/health';
import { ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';

export const HEALTH_METRICS: Record<
  SwitchedReadMetric | WriteMetric,
  { label: string; icon: IconComponent }
> = {
  steps: { label: 'Steps', icon: ENTRY_TYPE_APPEARANCE.activity.icon },
  activityMinutes: { label: 'Activity minutes', icon: Timer },
  activeEnergy: { label: 'Active energy', icon: Flame },
  restingEnergy: { label: 'Resting energy', icon: Bed },
  heartRate: { label: 'Heart rate', icon: ENTRY_TYPE_APPEARANCE.heartRate.icon },
  weight: { label: 'Weight', icon: ENTRY_TYPE_APPEARANCE.weight.icon },
  bloodPressure: { label: 'Blood pressure', icon: ENTRY_TYPE_APPEARANCE.bloodPressure.icon },
  glucose: { label: 'Glucose', icon: ENTRY_TYPE_APPEARANCE.glucose.icon },
  insulin: { label: 'Insulin', icon: ENTRY_TYPE_APPEARANCE.insulin.icon },
  carbs: { label: 'Carbs', icon: ENTRY_TYPE_APPEARANCE.meal.icon },
};
