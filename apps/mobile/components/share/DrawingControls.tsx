import { selectVisibleStrokes, type PageReference } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useCommand } from '@/hooks/useCommand';
import { useIsModerator, useMeetingState } from '@/hooks/useMeetingState';
import { showDialog } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { selectIsPresenter, selectOwnColor } from '@/lib/share/shareSelectors';
import { colors, radii, spacing } from '@/lib/theme';
import { ControlButton } from './ContentFrame';

export function DrawingControls({ page, onDone }: { page: PageReference; onDone: () => void }): ReactElement {
  const color = useMeetingState(selectOwnColor);
  const selfId = useMeetingState((state) => state.selfId);
  const authorIds = useMeetingState((state) => selectVisibleStrokes(state).map(({ authorId }) => authorId));
  const isPresenter = useMeetingState(selectIsPresenter);
  const isModerator = useIsModerator();
  const undo = useCommand('stroke.undo');
  const clear = useCommand('stroke.clear');
  useBackButton(onDone);

  function confirmClear(): void {
    showDialog({
      title: t('share.clearTitle'),
      message: t('share.clearMessage'),
      actions: [{ label: t('share.clear'), variant: 'danger', onPress: () => clear.mutate(page) }],
    });
  }

  return (
    <>
      <View style={[styles.swatch, { backgroundColor: color }]}>
        <Icon name="edit-2" size={16} color="onPrimary" label={t('share.ownColor')} />
      </View>
      <ControlButton
        icon="corner-up-left"
        label={t('share.undo')}
        isDisabled={!authorIds.includes(selfId)}
        onPress={() => undo.mutate(page)}
      />
      {(isPresenter || isModerator) && (
        <ControlButton
          icon="trash-2"
          label={t('share.clear')}
          isDisabled={authorIds.length === 0}
          isLoading={clear.isPending}
          onPress={confirmClear}
        />
      )}
      <Button size="small" label={t('common.done')} onPress={onDone} style={styles.doneButton} />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 36,
    height: 36,
    margin: spacing.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colors.callText,
  },
  doneButton: { marginLeft: spacing.tiny },
});
