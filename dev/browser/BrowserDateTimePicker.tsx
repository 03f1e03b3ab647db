import { format, isValid, parse } from 'date-fns';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { useUniwind } from 'uniwind';
import { Button, Card, Text } from '@/components';
import { SurfaceContext } from '@/components/theme';
import type { DateTimePickerProps } from '@/platform/dateTimePicker/dateTimePicker';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
} as const;

/** The native picker renders nothing in a browser; this one uses the browser's own input. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { label, mode, valueMs, minimumMs = -Infinity, maximumMs = Infinity } = props;
  const { type, pattern } = INPUT_FORMATS[mode];
  const [text, setText] = useState(() => format(valueMs, pattern));
  const { theme } = useUniwind();

  const selectedDate = parse(text, pattern, valueMs);
  if (mode === 'date') {
    selectedDate.setHours(new Date(valueMs).getHours(), new Date(valueMs).getMinutes());
  }
  const selectedMs = Math.min(maximumMs, Math.max(minimumMs, selectedDate.getTime()));

  return (
    <Modal transparent aria-label={label} onRequestClose={props.onCancel}>
      <View className="flex-1 justify-center bg-backdrop p-5">
        <SurfaceContext value={false}>
          <Card className="w-full max-w-96 self-center">
            <Text variant="heading">{label}</Text>
            <input
              aria-label="Picked date and time"
              type={type}
              value={text}
              onChange={(event) => setText(event.target.value)}
              className="min-h-13 rounded-2xl bg-surface-secondary px-4 text-base text-foreground"
              style={{ colorScheme: theme }}
            />
            <Button
              label="Done"
              isDisabled={!isValid(selectedDate)}
              onPress={() => props.onConfirm(selectedMs)}
            />
            <Button label="Cancel" variant="secondary" onPress={props.onCancel} />
          </Card>
        </SurfaceContext>
      </View>
    </Modal>
  );
}
