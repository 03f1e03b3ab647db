import { View } from 'react-native';

import { ChoiceGroup, SegmentedControl, Text } from '@/components';
import { A1C_UNIT_LABELS, GLUCOSE_UNIT_LABELS } from '@/domain/units';

import type { SettingsFieldsProps } from './ProfileFields';

const GLUCOSE_UNIT_CHOICES = [
  { value: 'mmol', title: GLUCOSE_UNIT_LABELS.mmol, description: 'Readings look like 5.5' },
  { value: 'mgdl', title: GLUCOSE_UNIT_LABELS.mgdl, description: 'Readings look like 99' },
] as const;

const A1C_UNIT_OPTIONS = [
  { value: 'percent', label: A1C_UNIT_LABELS.percent },
  { value: 'mmolMol', label: A1C_UNIT_LABELS.mmolMol },
] as const;

const WEIGHT_UNIT_OPTIONS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

export function UnitFields({ settings, onChange }: SettingsFieldsProps) {
  return (
    <>
      <ChoiceGroup
        title="Glucose"
        choices={GLUCOSE_UNIT_CHOICES}
        value={settings.unit}
        onChange={(unit) => onChange({ unit })}
      />
      <View className="gap-2">
        <Text variant="caption" className="px-3 pt-1">
          HbA1c
        </Text>
        <SegmentedControl
          accessibilityLabel="HbA1c unit"
          options={A1C_UNIT_OPTIONS}
          value={settings.a1cUnit}
          onChange={(a1cUnit) => onChange({ a1cUnit })}
        />
      </View>
      <View className="gap-2">
        <Text variant="caption" className="px-3 pt-1">
          Weight
        </Text>
        <SegmentedControl
          accessibilityLabel="Weight unit"
          options={WEIGHT_UNIT_OPTIONS}
          value={settings.weightUnit}
          onChange={(weightUnit) => onChange({ weightUnit })}
        />
      </View>
    </>
  );
}
