import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '@/lib/adapters';
import { language } from '@/lib/i18n';

function IosPicker({ value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="datetime"
      display="spinner"
      themeVariant="light"
      locale={language === 'zh' ? 'zh-CN' : 'en-GB'}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function AndroidPicker({ value, onChange, onClose }: DateTimePickerProps): null {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: date,
      onDismiss: onClose,
      onValueChange: (_event, dateAndTime) => {
        onChange(dateAndTime);
        onClose();
      },
    });
  }

  const openDateDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onDismiss: onClose,
      onValueChange: (_event, date) => openTimeDialog(date),
    }),
  );
  useEffect(() => {
    openDateDialog();
  }, []);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
