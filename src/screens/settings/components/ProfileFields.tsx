import { ChoiceGroup } from '@/components';
import type { ProfileSettings } from '@/domain/profile';

export interface SettingsFieldsProps {
  settings: ProfileSettings;
  onChange: (changes: Partial<ProfileSettings>) => void;
}

const DIABETES_TYPE_CHOICES = [
  { value: 1, title: 'Type 1', description: 'Shows the sensor’s HbA1c estimate first' },
  { value: 2, title: 'Type 2', description: 'Shows the lab HbA1c result first' },
] as const;

const INSULIN_USE_CHOICES = [
  { value: true, title: 'Using insulin', description: 'By pen, syringe or pump' },
  { value: false, title: 'Not using insulin', description: 'Tablets, other medicines or none' },
] as const;

export function ProfileFields({ settings, onChange }: SettingsFieldsProps) {
  return (
    <>
      <ChoiceGroup
        title="Diabetes type"
        choices={DIABETES_TYPE_CHOICES}
        value={settings.diabetesType}
        onChange={(diabetesType) => onChange({ diabetesType })}
      />
      <ChoiceGroup
        title="Treatment"
        choices={INSULIN_USE_CHOICES}
        value={settings.usesInsulin}
        onChange={(usesInsulin) => onChange({ usesInsulin })}
      />
    </>
  );
}
