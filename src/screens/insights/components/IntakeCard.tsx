import { ChartCard, StatColumns } from '@/components';
import type { Intake } from '@/domain/statistics/dailyValues';
import { useFormatter } from '@/stores/useFormatter';

const COLUMNS = [
  { key: 'bolusUnits', label: 'Bolus', unit: 'u', fractionDigits: 1 },
  { key: 'basalUnits', label: 'Basal', unit: 'u', fractionDigits: 1 },
  { key: 'carbsG', label: 'Carbs', unit: 'g', fractionDigits: 0 },
  { key: 'kcal', label: 'Energy', unit: 'kcal', fractionDigits: 0 },
] as const;
const MAX_COLUMN_COUNT = 3;

/** Renders nothing when no insulin and no food is logged. */
export function IntakeCard({ intake, onPress }: { intake: Intake; onPress: () => void }) {
  const formatter = useFormatter();
  const stats = COLUMNS.flatMap(({ key, label, unit, fractionDigits }) => {
    const { mean } = intake[key];
    if (mean === null) return [];
    const value = formatter.formatNumber(mean, fractionDigits);
    return { label, unit, value, accessibilityLabel: `${label} per day: ${value} ${unit}` };
  });
  if (stats.length === 0) return null;
  return (
    <ChartCard
      title={intake.insulinUnits.mean === null ? 'Food' : 'Insulin and food'}
      caption="Per logged day"
      onPress={onPress}
    >
      <StatColumns stats={stats.slice(0, MAX_COLUMN_COUNT)} />
    </ChartCard>
  );
}
