import { View } from 'react-native';

import type { IconComponent } from './Icon';
import { SettingsGroup } from './SettingsGroup';
import { SettingsChoiceRow } from './SettingsRow';

export interface Choice<Value> {
  value: Value;
  title: string;
  description?: string;
  icon?: IconComponent;
}

interface ChoiceGroupProps<Value> {
  title: string;
  footer?: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A titled group of rows, of which at most one is selected. */
export function ChoiceGroup<Value extends string | number | boolean>({
  title,
  footer,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  return (
    <SettingsGroup title={title} footer={footer}>
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ value: choiceValue, ...content }) => (
          <SettingsChoiceRow
            key={String(choiceValue)}
            {...content}
            isSelected={choiceValue === value}
            onPress={() => onChange(choiceValue)}
          />
        ))}
      </View>
    </SettingsGroup>
  );
}
