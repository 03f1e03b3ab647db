import { cn } from 'heroui-native/utils';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import type { DateTimePickerProps } from '@/platform/dateTimePicker/dateTimePicker';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';
import { PillButton } from './Button';
import { FieldMessage, getFieldBorderClass } from './FieldMessage';
import { Icon } from './Icon';
import { Text } from './Text';
import { useControlBackground } from './theme';

interface DateTimeFieldProps extends Omit<DateTimePickerProps, 'onConfirm' | 'onCancel'> {
  /** The formatted value, such as "Now, 14:00". */
  displayText: string;
  onChange: (valueMs: number) => void;
  variant?: 'row' | 'pill';
  error?: string;
}

/** Shows a date or time and opens the platform's picker for it. */
export function DateTimeField({
  displayText,
  onChange,
  variant = 'row',
  error,
  ...pickerProps
}: DateTimeFieldProps) {
  const { adapters, appLock } = useServices();
  const { DateTimePicker } = adapters;
  const { isLocked } = useServiceState(appLock.state);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const background = useControlBackground();
  const icon = pickerProps.mode === 'date' ? Calendar : Clock;
  const accessibilityLabel = `${pickerProps.label}: ${displayText}`;

  // The picker is a system window, which the app lock cannot cover.
  if (isLocked && isPickerOpen) setIsPickerOpen(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View className="max-w-full">
      <View className="gap-1.5">
        {variant === 'pill' ? (
          <PillButton
            label={displayText}
            icon={icon}
            tone={error ? 'danger' : 'foreground'}
            accessibilityLabel={accessibilityLabel}
            onPress={openPicker}
            className="self-start"
          />
        ) : (
          <Pressable
            role="button"
            aria-label={accessibilityLabel}
            onPress={openPicker}
            className={cn(
              'min-h-13 flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-2xl px-3 py-2 active:opacity-60',
              background,
              getFieldBorderClass(isPickerOpen, error),
            )}
          >
            <Text variant="bodyStrong">{pickerProps.label}</Text>
            <View className="shrink flex-row items-center gap-2">
              <Text variant="bodyStrong" tone="link" className="shrink">
                {displayText}
              </Text>
              <Icon icon={icon} tone="link" size={18} />
            </View>
          </Pressable>
        )}
        <FieldMessage error={error} />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          {...pickerProps}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(valueMs) => {
            setIsPickerOpen(false);
            onChange(valueMs);
          }}
        />
      )}
    </View>
  );
}
