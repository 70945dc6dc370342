import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText, Field, getInputBoxStyle, Icon, Touchable } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { getFieldErrorMessage } from '@/lib/errorMessages';
import type { MeetingFormValues } from '@/lib/forms/meetingForm';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import { formatDayAndTime } from '@/lib/time';

export function StartTimeField({ control }: { control: Control<MeetingFormValues> }): ReactElement {
  const { DateTimePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name: 'startAt' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const startTime = formatDayAndTime(field.value);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Field
      label={t('editor.starts')}
      error={fieldState.error && getFieldErrorMessage(fieldState.error.message ?? '')}
    >
      <Touchable
        label={`${t('editor.starts')} ${startTime}`}
        aria-expanded={isPickerOpen}
        style={getInputBoxStyle(fieldState.invalid)}
        onPress={togglePicker}
      >
        <Icon name="calendar" />
        <AppText color="text" style={styles.value}>
          {startTime}
        </AppText>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          value={new Date(field.value)}
          onChange={(date) => field.onChange(date.toISOString())}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingHorizontal: spacing.medium, fontSize: 17 } });
