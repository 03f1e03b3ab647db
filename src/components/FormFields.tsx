import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Path of a string value. */
  name: FieldPath<Values>;
  /** Called after the form has stored the text. */
  onChangeText?: (text: string) => void;
}

function useFormFieldProps<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value ?? '',
    onChangeText: (text: string) => {
      field.onChange(text);
      onChangeText?.(text);
    },
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

/** A `TextField` bound to a react-hook-form value. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Values, Output> & TextFieldProps) {
  return <TextField {...useFormFieldProps({ control, name, onChangeText })} {...props} />;
}

/** A `NumberField` bound to a react-hook-form value. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Values, Output> & NumberFieldProps) {
  return <NumberField {...useFormFieldProps({ control, name, onChangeText })} {...props} />;
}
