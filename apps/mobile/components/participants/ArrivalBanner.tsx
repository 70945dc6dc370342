import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner, Button } from '@/components/ui';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import { panelOpened } from '@/store/callSlice';
import { AdmitButton } from './AdmitButton';

/** Only moderators are told who is waiting. Once dismissed, the prompt returns with the next arrival. */
export function ArrivalBanner(): ReactElement | null {
  const dispatch = useDispatch();
  const waiting = useMeetingState(({ participants }) =>
    participants.filter(({ state }) => state === 'waiting'),
  );
  const isListOpen = useAppSelector(({ call }) => call.openPanel === 'participants');
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const arrival = waiting.find(({ id }) => !dismissedIds.includes(id));
  if (!arrival || isListOpen) {
    return null;
  }
  const isSingleArrival = waiting.length === 1;
  return (
    <Banner
      tone="warning"
      icon="user-plus"
      message={
        isSingleArrival
          ? t('participants.arrival', { name: arrival.displayName })
          : t('participants.arrivals', { count: waiting.length })
      }
      onDismiss={() => setDismissedIds(waiting.map(({ id }) => id))}
    >
      <View style={styles.action}>
        {isSingleArrival ? (
          <AdmitButton participant={arrival} />
        ) : (
          <Button
            size="small"
            label={t('participants.view')}
            onPress={() => dispatch(panelOpened('participants'))}
          />
        )}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({ action: { paddingVertical: spacing.tiny } });
