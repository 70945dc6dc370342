import { yupResolver } from '@hookform/resolvers/yup';
import {
  AppError,
  joinFormSchema,
  normalizeDigits,
  parseInvitation,
  type ErrorCode,
} from '@xinglin/protocol';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import type { InferType } from 'yup';
import { Banner, Button, ErrorBanner, FormBody, Page, PageHeading, TextField } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useResolveMeeting } from '@/hooks/queries/meetings';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { getErrorMessage } from '@/lib/errorMessages';
import { formatMeetingNumberInput } from '@/lib/forms/meetingNumberInput';
import { playHaptic } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { openMeeting } from '@/lib/meeting/openMeeting';
import type { ScreenProps, StackParamList } from '@/lib/navigation';
import { displayNameUsed } from '@/store/identitySlice';

/** The field beside which a refusal is shown. Any other error is shown in a banner. */
const FIELDS_BY_ERROR: Partial<Record<ErrorCode, 'number' | 'passcode'>> = {
  meeting_not_found: 'number',
  meeting_ended: 'number',
  meeting_not_open: 'number',
  meeting_locked: 'number',
  meeting_full: 'number',
  participant_removed: 'number',
  wrong_passcode: 'passcode',
  invitation_revoked: 'passcode',
};

function getErrorField(error: Error | null): 'number' | 'passcode' | undefined {
  return error instanceof AppError ? FIELDS_BY_ERROR[error.code] : undefined;
}

function JoinForm({
  invitation: initialInvitation,
  isExpired,
}: NonNullable<StackParamList['Join']>): ReactElement {
  const services = useServices();
  const user = useUser();
  const rememberedName = useAppSelector((state) => state.identity.displayName);
  const resolve = useResolveMeeting();
  const [invitation, setInvitation] = useState(initialInvitation);
  const { control, handleSubmit, setFocus, setValue } = useForm({
    resolver: yupResolver(joinFormSchema),
    defaultValues: {
      number: formatMeetingNumberInput(initialInvitation?.number ?? ''),
      name: user?.displayName ?? rememberedName,
      passcode: initialInvitation?.passcode ?? '',
    },
  });
  const errorField = getErrorField(resolve.error);
  const serverErrors = errorField ? { [errorField]: getErrorMessage(resolve.error) } : {};

  function handleNumberChange(text: string): void {
    const pasted = parseInvitation(text);
    resolve.reset();
    if (pasted) {
      setInvitation(pasted);
      setValue('passcode', pasted.passcode ?? '');
    } else if (normalizeDigits(text) !== invitation?.number) {
      setInvitation(undefined);
    }
  }

  function handleRefusal(error: Error): void {
    const field = getErrorField(error);
    playHaptic('actionFailed');
    if (field) {
      setFocus(field);
    }
  }

  function resolveMeeting(values: InferType<typeof joinFormSchema>): void {
    Keyboard.dismiss();
    services.store.dispatch(displayNameUsed(values.name));
    resolve.mutate(
      { ...values, invitationToken: invitation?.invitationToken },
      {
        onSuccess: (result) => openMeeting(services, result, values.name),
        onError: handleRefusal,
      },
    );
  }

  const submitForm = (): void => void handleSubmit(resolveMeeting)();
  const needsNoPasscode = invitation?.invitationToken !== undefined && errorField !== 'passcode';
  const footer = (
    <>
      {resolve.error && !errorField && <ErrorBanner error={resolve.error} onRetry={submitForm} />}
      <Button label={t('join.submit')} isLoading={resolve.isPending} onPress={submitForm} />
    </>
  );
  return (
    <FormBody footer={footer} hasStickyFooter>
      <PageHeading title={t('join.title')} hint={t(user ? 'join.signedInHint' : 'join.hint')} />
      {isExpired && <Banner tone="warning" icon="clock" message={t('join.expired')} />}
      <TextField
        control={control}
        name="number"
        icon="hash"
        inputMode="numeric"
        label={t('join.number')}
        placeholder={t('join.numberPlaceholder')}
        serverError={serverErrors.number}
        formatText={formatMeetingNumberInput}
        onChangeText={handleNumberChange}
        onSubmitEditing={() => setFocus('name')}
        filledStyle={styles.number}
      />
      <TextField
        control={control}
        name="name"
        icon="user"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('passcode')}
        label={t('join.name')}
        placeholder={t('join.namePlaceholder')}
      />
      <TextField
        control={control}
        name="passcode"
        icon="lock"
        inputMode="numeric"
        label={t('join.passcode')}
        placeholder={t(needsNoPasscode ? 'join.passcodeNotNeeded' : 'join.passcodePlaceholder')}
        serverError={serverErrors.passcode}
        onChangeText={resolve.reset}
        onSubmitEditing={submitForm}
      />
    </FormBody>
  );
}

export function JoinScreen({ route }: ScreenProps<'Join'>): ReactElement {
  // The key refills the form when another invitation link opens while it is shown.
  return (
    <Page>
      <JoinForm key={JSON.stringify(route.params)} {...route.params} />
    </Page>
  );
}

const styles = StyleSheet.create({
  number: { fontSize: 22, fontWeight: '700', fontVariant: ['tabular-nums'] },
});
