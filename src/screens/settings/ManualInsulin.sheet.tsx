import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import {
  Button,
  ChoiceGroup,
  confirmDiscard,
  FieldMessage,
  FormTextField,
  Sheet,
} from '@/components';
import { insulinKindSchema, type Insulin } from '@/domain/catalog';
import {
  createManualInsulinSchema,
  INSULIN_KIND_LABELS,
  MAX_INSULIN_NAME_LENGTH,
} from '@/domain/insulins';
import type { InsulinName } from '@/platform/insulinNames/insulinNames';

const KIND_CHOICES = insulinKindSchema.options.map((kind) => ({
  value: kind,
  title: INSULIN_KIND_LABELS[kind],
}));

interface ManualInsulinSheetProps {
  initialName: string;
  insulins: readonly Insulin[];
  onAdd: (insulin: InsulinName) => void;
  onClose: () => void;
}

export function ManualInsulinSheet({
  initialName,
  insulins,
  onAdd,
  onClose,
}: ManualInsulinSheetProps) {
  // `kind` has no default, because it decides whether doses are logged as bolus or basal.
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(createManualInsulinSchema(insulins)),
  });
  const kind = useController({ control, name: 'kind' });
  const { isDirty } = formState;

  return (
    <Sheet
      isOpen
      title="Add insulin"
      onClose={onClose}
      confirmClose={() => !isDirty || confirmDiscard()}
      footer={
        <Button label="Add" onPress={handleSubmit((values) => onAdd({ ...values, rxcui: null }))} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={initialName === ''}
        autoCorrect={false}
        maxLength={MAX_INSULIN_NAME_LENGTH}
      />
      <ChoiceGroup
        title="How it acts"
        choices={KIND_CHOICES}
        value={kind.field.value}
        onChange={kind.field.onChange}
      />
      <FieldMessage error={kind.fieldState.error?.message} />
    </Sheet>
  );
}
