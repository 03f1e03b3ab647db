import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  label: string;
  /** `date` keeps the time of day of `valueMs`, and `time` keeps its date. */
  mode: 'date' | 'time' | 'datetime';
  valueMs: number;
  minimumMs?: number;
  maximumMs?: number;
  onConfirm: (valueMs: number) => void;
  onCancel: () => void;
}

/** A modal picker in the device's time zone. It is open while it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
