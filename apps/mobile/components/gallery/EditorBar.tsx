import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText, Button, IconButton, Row } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useDeployLayout } from '@/hooks/useDeployLayout';
import { useIsModerator, useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { TILE_GAP } from '@/lib/gallery/tileGeometry';
import { t } from '@/lib/i18n';
import { colors, radii, spacing } from '@/lib/theme';
import { editingEnded } from '@/store/gallerySlice';
import { localLayoutChanged } from '@/store/layoutSlice';

/** The instructions and actions of edit-layout mode. */
export function EditorBar({ draftOrder }: { draftOrder: string[] }): ReactElement {
  const dispatch = useDispatch();
  const isModerator = useIsModerator();
  const meetingId = useMeetingState(({ meeting }) => meeting.id);
  const isDeployed = useMeetingState(({ deployedOrder }) => deployedOrder !== null);
  const hasSelection = useAppSelector((state) => Boolean(state.gallery.editor?.selectedId));
  const { deployLayout, isDeploying } = useDeployLayout();
  const endEditing = (): void => void dispatch(editingEnded());
  useBackButton(endEditing);

  function saveOwnOrder(): void {
    dispatch(localLayoutChanged({ meetingId, ownOrder: draftOrder }));
    endEditing();
  }

  return (
    <Row gap="tiny" style={styles.bar}>
      <Row style={styles.instructions}>
        <IconButton icon="x" variant="callText" label={t('common.cancel')} onPress={endEditing} />
        <AppText variant="captionStrong" color="callText" aria-live="polite" maxFontSizeMultiplier={1.4}>
          {t(hasSelection ? 'layout.destinationHint' : 'layout.dragHint')}
        </AppText>
      </Row>
      <Row gap="small" style={styles.actions}>
        {!isDeployed && (
          <Button
            size="small"
            variant={isModerator ? 'call' : 'primary'}
            label={t(isModerator ? 'layout.saveOwn' : 'common.done')}
            style={styles.action}
            onPress={saveOwnOrder}
          />
        )}
        {isModerator && (
          <Button
            size="small"
            label={t('layout.deploy')}
            isLoading={isDeploying}
            style={styles.action}
            onPress={() => deployLayout(draftOrder)}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexWrap: 'wrap',
    marginHorizontal: TILE_GAP,
    marginBottom: TILE_GAP,
    padding: spacing.tiny,
    borderRadius: radii.sheet,
    backgroundColor: colors.callToolbar,
  },
  // The actions keep their own width beside the instructions, and fill the line when they wrap.
  instructions: { flexGrow: 100, flexShrink: 1, flexBasis: 230, paddingRight: spacing.small },
  actions: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 1, flexShrink: 1 },
});
