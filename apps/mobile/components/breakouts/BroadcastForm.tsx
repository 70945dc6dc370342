import { yupResolver } from '@hookform/resolvers/yup';
import { breakoutCommandSchemas } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, Card, TextField } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { broadcastDraftChanged, broadcastSent } from '@/store/callSlice';

export function BroadcastForm(): ReactElement {
  const dispatch = useDispatch();
  const draft = useAppSelector(({ call }) => call.broadcastDraft);
  const broadcast = useCommand('breakout.broadcast');
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(breakoutCommandSchemas['breakout.broadcast']),
    values: { text: draft },
  });

  function clearForm(): void {
    dispatch(broadcastSent(draft));
    Keyboard.dismiss();
  }

  // The callbacks of `mutate` do not run once the panel has closed. `useCommand` shows a failure.
  const submitForm = handleSubmit((payload) =>
    broadcast.mutateAsync(payload).then(clearForm, () => undefined),
  );
  return (
    <Card gap="medium">
      <TextField
        control={control}
        name="text"
        icon="radio"
        label={t('breakouts.broadcast')}
        placeholder={t('breakouts.broadcastPlaceholder')}
        returnKeyType="send"
        onChangeText={(text) => dispatch(broadcastDraftChanged(text))}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        size="small"
        variant="tonal"
        icon="send"
        label={t('breakouts.sendBroadcast')}
        isLoading={broadcast.isPending}
        onPress={() => void submitForm()}
      />
    </Card>
  );
}
