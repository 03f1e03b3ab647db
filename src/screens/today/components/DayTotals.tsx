import Droplet from 'lucide-react-native/icons/droplet';
import Moon from 'lucide-react-native/icons/moon';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';

import { type Stat, StatColumns } from '@/components';
import { type Entry, filterEntries } from '@/domain/entries';
import { calculateTotals } from '@/domain/totals';
import { useFormatter } from '@/stores/useFormatter';
import { useProfile } from '@/stores/useProfile';

/** One day's totals. The insulin columns appear only for people who use insulin. */
export function DayTotals({ entries }: { entries: readonly Entry[] }) {
  const { usesInsulin } = useProfile();
  const formatter = useFormatter();
  const { bolusUnits, basalUnits, carbsG } = calculateTotals(entries);
  const formatUnits = (units: number) => formatter.formatNumber(units, 2);
  const countEntries = (type: Entry['type']) => String(filterEntries(entries, type).length);

  const otherStats: Stat[] =
    usesInsulin || bolusUnits + basalUnits > 0
      ? [
          {
            label: 'Bolus',
            value: formatUnits(bolusUnits),
            unit: 'u',
            icon: Syringe,
            tone: 'insulin',
          },
          {
            label: 'Basal',
            value: formatUnits(basalUnits),
            unit: 'u',
            icon: Moon,
            tone: 'insulin',
          },
        ]
      : [
          { label: 'Tests', value: countEntries('glucose'), icon: Droplet, tone: 'inRange' },
          { label: 'Meals', value: countEntries('meal'), icon: Utensils, tone: 'carbs' },
        ];
  const carbsValue = formatter.formatNumber(carbsG, 1);
  return (
    <StatColumns
      stats={[
        ...otherStats,
        { label: 'Carbs', value: carbsValue, unit: 'g', icon: Wheat, tone: 'carbs' },
      ]}
    />
  );
}
