import type { Participant } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { t } from '@/lib/i18n';

export function AdmitButton({ participant }: { participant: Participant }): ReactElement {
  const admit = useCommand('participant.admit');
  return (
    <Button
      size="small"
      label={t('participants.admit')}
      accessibilityLabel={t('participants.admitName', { name: participant.displayName })}
      isDisabled={admit.isPending}
      onPress={() => admit.mutate({ participantIds: [participant.id] })}
    />
  );
}
