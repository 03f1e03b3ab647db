import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '@/platform/dateTimePicker/dateTimePicker';

/** An input labelled "Picked date and time". An ISO 8601 text confirms; an empty one cancels. */
export function FakeDateTimePicker({ valueMs, onConfirm, onCancel }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label="Picked date and time"
      value={new Date(valueMs).toISOString()}
      onChangeText={(text) => (text === '' ? onCancel() : onConfirm(Date.parse(text)))}
    />
  );
}
