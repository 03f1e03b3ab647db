import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Children, type ComponentProps, type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import {
  FormNumberField,
  FormTextField,
  Icon,
  type NumberField,
  Text,
  Toggle,
  useIsLargeText,
} from '@/components';
import type { EntryDraft } from '@/domain/logging/entryEdit';
import type { EntryFormValues, TextFieldName } from '@/domain/logging/formValues';

import { useEntryFormContext } from '../hooks/useEntryForm';

export interface EntryFieldsProps {
  draft: EntryDraft;
  /** Whether the first field takes the focus. */
  autoFocus: boolean;
}

export function AmountField(props: ComponentProps<typeof NumberField> & { name: TextFieldName }) {
  return <FormNumberField control={useEntryFormContext().control} {...props} />;
}

export function NoteField({
  autoFocus,
  placeholder,
}: {
  autoFocus?: boolean;
  placeholder?: string;
}) {
  const { control } = useEntryFormContext();
  return (
    <FormTextField
      control={control}
      name="note"
      label="Note"
      placeholder={placeholder}
      autoFocus={autoFocus}
      multiline
    />
  );
}

interface SwitchFieldProps {
  name: 'isLowTreatment' | 'shouldAddToList';
  label: string;
  description: string;
  /** Set together with the switch when it is turned off. */
  offValues?: Partial<EntryFormValues>;
}

export function SwitchField({ name, label, description, offValues }: SwitchFieldProps) {
  const { control, setFields } = useEntryFormContext();
  return (
    <View className="min-h-11 flex-row items-center gap-3 px-3">
      <View className="flex-1">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption">{description}</Text>
      </View>
      <Toggle
        value={useWatch({ control, name })}
        onValueChange={(isOn) => setFields({ [name]: isOn, ...(!isOn && offValues) })}
        accessibilityLabel={label}
      />
    </View>
  );
}

/** A caption above a row of chips. */
export function ChoiceSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-0.5">
      <Text variant="caption" className="px-3">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Chips in two columns, or in one at large text sizes. */
export function ChipGrid({ children }: { children: ReactNode }) {
  const cellClassName = useIsLargeText() ? 'w-full py-1' : 'grow basis-2/5';
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {Children.map(children, (chip) => (
        <View className={cellClassName}>{chip}</View>
      ))}
    </View>
  );
}

interface OptionalFieldsProps {
  label: string;
  /** The fields inside. An error in one of them expands the section. */
  names: TextFieldName[];
  children: ReactNode;
}

/** Collapses fields that most entries leave empty. It starts expanded if there is a note. */
export function OptionalFields({ label, names, children }: OptionalFieldsProps) {
  const { getValues } = useEntryFormContext();
  const { errors } = useFormState<EntryFormValues>({ name: names });
  const [isExpanded, setIsExpanded] = useState(() => getValues('note') !== '');
  if (!isExpanded && names.some((name) => errors[name])) setIsExpanded(true);
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-my-1.5 min-h-11 flex-row items-center gap-2 px-1 active:opacity-60"
      >
        <Text variant="bodyStrong" tone="link" className="flex-1">
          {label}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" />
      </Pressable>
      {isExpanded && children}
    </>
  );
}

export function OptionalNote({ placeholder }: { placeholder?: string }) {
  return (
    <OptionalFields label="Add a note" names={['note']}>
      <NoteField placeholder={placeholder} />
    </OptionalFields>
  );
}
