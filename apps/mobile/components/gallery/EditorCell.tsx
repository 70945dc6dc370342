import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, Touchable } from '@/components/ui';
import { useParticipant } from '@/hooks/useMeetingState';
import type { TileCell } from '@/lib/gallery/tileGeometry';
import { t } from '@/lib/i18n';
import { colors, radii, spacing } from '@/lib/theme';

interface EditorCellProps extends TileCell {
  /** Counted from 1, across all pages. */
  position: number;
  isSelected: boolean;
  onPress: () => void;
}

export function EditorCell({
  participantId,
  frame,
  position,
  isSelected,
  onPress,
}: EditorCellProps): ReactElement {
  const name = useParticipant(participantId)?.displayName ?? '';
  const color = isSelected ? 'callBackground' : 'callText';
  return (
    <Touchable
      label={t('layout.position', { name, position })}
      aria-selected={isSelected}
      style={[styles.cell, frame, isSelected && styles.selectedCell]}
      onPress={onPress}
    >
      <Row gap="tiny" style={[styles.handle, isSelected && styles.selectedHandle]}>
        <Icon name={isSelected ? 'check' : 'move'} size={15} color={color} />
        <AppText variant="label" color={color} isTabular maxFontSizeMultiplier={1.4}>
          {position}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    alignItems: 'flex-start',
    justifyContent: 'flex-start',
    padding: 6,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.tile,
    borderColor: colors.callSecondary,
  },
  selectedCell: { borderStyle: 'solid', borderWidth: 5, padding: 3, borderColor: colors.callSpeaking },
  handle: {
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radii.round,
    backgroundColor: colors.callToolbar,
  },
  selectedHandle: { backgroundColor: colors.callSpeaking },
});
