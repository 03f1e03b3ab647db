import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, Modal, Platform, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerComponent, DateTimePickerProps } from './dateTimePicker';

function getDateLimits({ minimumMs, maximumMs }: DateTimePickerProps) {
  return {
    minimumDate: minimumMs === undefined ? undefined : new Date(minimumMs),
    maximumDate: maximumMs === undefined ? undefined : new Date(maximumMs),
  };
}

function IosDateTimePicker(props: DateTimePickerProps) {
  const { label, mode, valueMs, onConfirm, onCancel } = props;
  const [selectedDate, setSelectedDate] = useState(() => new Date(valueMs));
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} onPress={onCancel} className="flex-1 bg-backdrop" />
      <View className="items-center bg-surface" style={{ paddingBottom: insets.bottom }}>
        <View className="min-h-13 flex-row items-center gap-2 self-stretch px-2">
          <Button title="Cancel" onPress={onCancel} />
          <Text
            role="heading"
            className="flex-1 text-center text-base font-semibold text-foreground"
          >
            {label}
          </Text>
          <Button title="Done" onPress={() => onConfirm(selectedDate.getTime())} />
        </View>
        <SystemPicker
          display="spinner"
          mode={mode}
          value={selectedDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
          {...getDateLimits(props)}
        />
      </View>
    </Modal>
  );
}

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
function AndroidDateTimePicker(props: DateTimePickerProps) {
  function openDialog(dialogMode: 'date' | 'time', value: Date) {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value,
      is24Hour: getCalendars()[0]?.uses24hourClock ?? undefined,
      onDismiss: props.onCancel,
      onValueChange: (_event, date) => {
        if (props.mode === 'datetime' && dialogMode === 'date') openDialog('time', date);
        else props.onConfirm(date.getTime());
      },
      ...getDateLimits(props),
    });
  }

  const openFirstDialog = useEffectEvent(() =>
    openDialog(props.mode === 'time' ? 'time' : 'date', new Date(props.valueMs)),
  );
  useEffect(() => {
    openFirstDialog();
    return () => {
      // Either call rejects if the activity is gone, and then its dialog is gone too.
      void Promise.allSettled([
        DateTimePickerAndroid.dismiss('date'),
        DateTimePickerAndroid.dismiss('time'),
      ]);
    };
  }, []);
  return null;
}

export const NativeDateTimePicker: DateTimePickerComponent =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
