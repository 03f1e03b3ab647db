import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Path of a string value. */
  name: FieldPath<Values>;
}

function useFormFieldProps<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value ?? '',
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

/** A `TextField` bound to a react-hook-form value. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & TextFieldProps) {
  return <TextField {...useFormFieldProps({ control, name })} {...props} />;
}

/** A `NumberField` bound to a react-hook-form value. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & NumberFieldProps) {
  return <NumberField {...useFormFieldProps({ control, name })} {...props} />;
}
