import Plus from 'lucide-react-native/icons/plus';

import { Icon, SettingsGroup, SettingsLinkRow } from '@/components';
import { createPressureTrend, createWeightTrend } from '@/domain/charts/trends';
import { ENTRY_TYPE_REGISTRY } from '@/domain/entryTypes';
import type { Insights } from '@/domain/statistics/insights';
import { ENTRY_TYPE_APPEARANCE } from '@/screens/entry/entryAppearance';
import { openEntrySheet } from '@/stores/entrySheet.store';
import { useFormatter } from '@/stores/useFormatter';

import { TrendCard } from './TrendCard';

function AddEntryRow({ type, dayCount }: { type: 'weight' | 'bloodPressure'; dayCount: number }) {
  const { icon, tone } = ENTRY_TYPE_APPEARANCE[type];
  return (
    <SettingsLinkRow
      title={ENTRY_TYPE_REGISTRY[type].label}
      description={`Nothing logged in ${dayCount} days`}
      icon={icon}
      iconTone={tone}
      accessory={<Icon icon={Plus} tone="link" />}
      onPress={() => openEntrySheet({ mode: 'add', type })}
    />
  );
}

/** The weight and blood pressure charts; one without entries shrinks to a row that adds the first. */
export function BodyCards({ insights: { vitals, period } }: { insights: Insights }) {
  const formatter = useFormatter();
  const weight = createWeightTrend(vitals, period, formatter);
  const pressure = createPressureTrend(vitals, period, formatter);
  return (
    <>
      {weight && <TrendCard trend={weight} />}
      {pressure && <TrendCard trend={pressure} />}
      {!(weight && pressure) && (
        <SettingsGroup>
          {!weight && <AddEntryRow type="weight" dayCount={period.dayCount} />}
          {!pressure && <AddEntryRow type="bloodPressure" dayCount={period.dayCount} />}
        </SettingsGroup>
      )}
    </>
  );
}
