import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/Text';
import type { Services } from '@/services/services';

import type { FakeAdapters } from '../../test/fakes/createFakeAdapters';

export interface PanelSectionProps {
  services: Services;
  fakes: FakeAdapters;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title} className="gap-2 rounded-2xl bg-surface p-3">
      <Text variant="overline">{title}</Text>
      {children}
    </View>
  );
}

export function PanelRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap items-center gap-2">{children}</View>;
}

export function PanelText({ children }: { children: ReactNode }) {
  return <Text variant="caption">{children}</Text>;
}

interface PanelButtonProps {
  label: string;
  onPress(): unknown;
  /** Makes the button a toggle. */
  isSelected?: boolean;
}

export function PanelButton({ label, onPress, isSelected }: PanelButtonProps) {
  const background = isSelected ? 'bg-accent' : 'bg-surface-secondary';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => void onPress()}
      className={`min-h-11 max-w-full justify-center rounded-xl px-3 active:opacity-60 ${background}`}
    >
      <Text variant="label" tone={isSelected ? 'onAccent' : 'foreground'}>
        {label}
      </Text>
    </Pressable>
  );
}

interface PanelChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: string;
  onChange(value: Value): unknown;
}

export function PanelChoice<Value extends string>(props: PanelChoiceProps<Value>) {
  return (
    <View role="group" aria-label={props.label} className="gap-1">
      <PanelText>{props.label}</PanelText>
      <PanelRow>
        {props.options.map((option) => (
          <PanelButton
            key={option}
            label={option}
            isSelected={option === props.value}
            onPress={() => props.onChange(option)}
          />
        ))}
      </PanelRow>
    </View>
  );
}
