import ArrowDown from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up-to-line';
import Timer from 'lucide-react-native/icons/timer';

import { useFormatter } from '@/stores/useFormatter';

import { ENTRY_TYPE_APPEARANCE } from '../entryAppearance';
import { AmountField, type EntryFieldsProps, OptionalNote } from './fieldParts';

export function BloodPressureFields({ autoFocus }: EntryFieldsProps) {
  return (
    <>
      <AmountField
        name="systolic"
        label="Systolic"
        description="Upper number"
        unit="mmHg"
        keyboardType="number-pad"
        autoFocus={autoFocus}
        icon={ArrowUp}
      />
      <AmountField
        name="diastolic"
        label="Diastolic"
        description="Lower number"
        unit="mmHg"
        keyboardType="number-pad"
        icon={ArrowDown}
      />
      <OptionalNote />
    </>
  );
}

export function WeightFields({ autoFocus }: EntryFieldsProps) {
  const { weightUnitLabel } = useFormatter();
  return (
    <>
      <AmountField
        name="weight"
        label="Weight"
        unit={weightUnitLabel}
        autoFocus={autoFocus}
        {...ENTRY_TYPE_APPEARANCE.weight}
      />
      <OptionalNote />
    </>
  );
}

export function HeartRateFields({ autoFocus }: EntryFieldsProps) {
  return (
    <>
      <AmountField
        name="bpm"
        label="Heart rate"
        unit="bpm"
        keyboardType="number-pad"
        autoFocus={autoFocus}
        {...ENTRY_TYPE_APPEARANCE.heartRate}
      />
      <OptionalNote />
    </>
  );
}

export function ActivityFields({ autoFocus }: EntryFieldsProps) {
  return (
    <>
      <AmountField
        name="activityMin"
        label="Duration"
        unit="min"
        keyboardType="number-pad"
        autoFocus={autoFocus}
        icon={Timer}
      />
      <AmountField
        name="steps"
        label="Steps"
        unit="steps"
        keyboardType="number-pad"
        {...ENTRY_TYPE_APPEARANCE.activity}
      />
      <OptionalNote placeholder="Walk, swim, football…" />
    </>
  );
}

export function LabA1cFields({ autoFocus }: EntryFieldsProps) {
  const { a1cUnitLabel } = useFormatter();
  return (
    <>
      <AmountField
        name="a1c"
        label="HbA1c"
        description="Lab result"
        unit={a1cUnitLabel}
        autoFocus={autoFocus}
        {...ENTRY_TYPE_APPEARANCE.labA1c}
      />
      <OptionalNote />
    </>
  );
}

export function KetonesFields({ autoFocus }: EntryFieldsProps) {
  return (
    <>
      <AmountField
        name="ketones"
        label="Ketones"
        description="Blood test"
        unit="mmol/L"
        autoFocus={autoFocus}
        {...ENTRY_TYPE_APPEARANCE.ketones}
      />
      <OptionalNote />
    </>
  );
}
