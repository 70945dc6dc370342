import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Field, SegmentedControl, TextField } from '@/components/ui';
import { PASSCODE_ACTIONS, type MeetingFormValues } from '@/lib/forms/meetingForm';
import { t } from '@/lib/i18n';

interface PasscodeFieldsProps {
  control: Control<MeetingFormValues>;
  hasPasscode: boolean;
}

/** The server stores only a hash, so an existing passcode can be kept, replaced or removed but not shown. */
export function PasscodeFields({ control, hasPasscode }: PasscodeFieldsProps): ReactElement {
  const { field: action } = useController({ control, name: 'passcodeAction' });
  return (
    <>
      {hasPasscode && (
        <Field label={t('join.passcode')}>
          <SegmentedControl
            options={PASSCODE_ACTIONS.map((value) => ({ value, label: t(`editor.${value}`) }))}
            value={action.value}
            onChange={action.onChange}
          />
        </Field>
      )}
      {action.value === 'replace' && (
        <TextField
          control={control}
          name="passcode"
          icon="lock"
          inputMode="numeric"
          label={t(hasPasscode ? 'editor.newPasscode' : 'join.passcode')}
          placeholder={t(hasPasscode ? 'editor.passcodeRequired' : 'editor.passcodeOptional')}
          hint={hasPasscode ? t('editor.replaceHint') : undefined}
        />
      )}
    </>
  );
}
