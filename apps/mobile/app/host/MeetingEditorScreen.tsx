import { yupResolver } from '@hookform/resolvers/yup';
import { usePreventRemove } from '@react-navigation/native';
import { formatMeetingNumber } from '@xinglin/protocol';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { EditorFrame } from '@/components/meetings/EditorFrame';
import { PasscodeFields } from '@/components/meetings/PasscodeFields';
import { StartTimeField } from '@/components/meetings/StartTimeField';
import { Button, Card, Divider, ErrorBanner, FormBody, SwitchRow, TextField } from '@/components/ui';
import { useSaveMeeting } from '@/hooks/queries/meetings';
import { showDialog } from '@/lib/dialogs';
import {
  buildDefaultValues,
  meetingFormSchema,
  toMeetingInput,
  type MeetingFormValues,
} from '@/lib/forms/meetingForm';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { confirmWaitingRoomOff } from '@/lib/participants/confirmWaitingRoomOff';
import { showSuccessToast } from '@/lib/toasts';

export function MeetingEditorScreen({ navigation, route }: ScreenProps<'MeetingEditor'>): ReactElement {
  const meeting = route.params?.meeting;
  const save = useSaveMeeting(meeting?.id);
  const [defaultValues] = useState(() => buildDefaultValues(meeting));
  const { control, handleSubmit, formState } = useForm<MeetingFormValues>({
    resolver: yupResolver(meetingFormSchema),
    context: { meeting },
    defaultValues,
  });
  const { field: waitingRoom } = useController({ control, name: 'waitingRoom' });
  const { field: autoRecord } = useController({ control, name: 'autoRecord' });

  usePreventRemove(formState.isDirty && !save.isSuccess, ({ data }) => {
    // Sign-in or a call above the editor is returning to a tab. Without this it would stay on screen.
    if (!navigation.isFocused()) {
      navigation.popTo('MeetingEditor', route.params);
      return;
    }
    showDialog({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      dismissLabel: t('editor.keepEditing'),
      actions: [
        { label: t('editor.discard'), variant: 'danger', onPress: () => navigation.dispatch(data.action) },
      ],
    });
  });
  // In an effect, so that the prompt above has been lifted by the time the screen closes.
  useEffect(() => {
    if (save.data) {
      showSuccessToast(t('editor.saved', { number: formatMeetingNumber(save.data.number) }));
      navigation.goBack();
    }
  }, [save.data, navigation]);

  function saveValues(values: MeetingFormValues): void {
    const saveMeeting = (): void => save.mutate(toMeetingInput(values, meeting));
    if (meeting?.status === 'live' && meeting.waitingRoom && !values.waitingRoom) {
      confirmWaitingRoomOff(saveMeeting);
    } else {
      saveMeeting();
    }
  }

  const submitForm = (): void => void handleSubmit(saveValues)();
  const footer = (
    <>
      {save.error && <ErrorBanner error={save.error} onRetry={submitForm} />}
      <Button label={t('editor.save')} isLoading={save.isPending} onPress={submitForm} />
    </>
  );
  return (
    <EditorFrame
      title={t(meeting ? 'editor.editTitle' : 'editor.newTitle')}
      onClose={() => navigation.goBack()}
    >
      <FormBody footer={footer} hasStickyFooter>
        <TextField
          control={control}
          name="title"
          icon="edit-3"
          label={t('editor.title')}
          placeholder={t('editor.titlePlaceholder')}
        />
        <StartTimeField control={control} />
        <PasscodeFields control={control} hasPasscode={meeting?.hasPasscode ?? false} />
        <Card hasRows>
          <SwitchRow
            icon="shield"
            title={t('editor.waitingRoom')}
            hint={t('editor.waitingRoomHint')}
            value={waitingRoom.value}
            onChange={waitingRoom.onChange}
          />
          <Divider />
          <SwitchRow
            icon="disc"
            title={t('editor.autoRecord')}
            hint={t('editor.autoRecordHint')}
            value={autoRecord.value}
            onChange={autoRecord.onChange}
          />
        </Card>
      </FormBody>
    </EditorFrame>
  );
}
