import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, IconButton, MeasuredView, Touchable } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useCommand } from '@/hooks/useCommand';
import { t } from '@/lib/i18n';
import { colors, radii, sizes, spacing } from '@/lib/theme';
import type { SubviewProps } from './DocumentReader';
import { TitleBar } from './TitleBar';

const MIN_CELL_WIDTH = 68;

/** Lets the presenter jump to any page. */
export function PagePicker({ item, title, onClose }: SubviewProps): ReactElement {
  const setPage = useCommand('share.setPage');
  const pageIndexes = Array.from({ length: item.pageCount }, (_, pageIndex) => pageIndex);
  useBackButton(onClose);

  function renderGrid(width: number): ReactElement {
    const columnCount = Math.max(1, Math.floor(width / MIN_CELL_WIDTH));
    const cellWidth = width / columnCount - 2 * spacing.tiny;
    return (
      <FlatList
        key={columnCount}
        data={pageIndexes}
        numColumns={columnCount}
        keyExtractor={String}
        renderItem={({ item: pageIndex }) => (
          <Touchable
            label={t('share.pageOf', { number: pageIndex + 1, total: item.pageCount })}
            aria-selected={pageIndex === item.pageIndex}
            style={[styles.cell, { width: cellWidth }, pageIndex === item.pageIndex && styles.currentCell]}
            onPress={() => setPage.mutate({ itemId: item.id, pageIndex }, { onSuccess: onClose })}
          >
            <AppText
              variant="row"
              color="callText"
              isCentered
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {pageIndex + 1}
            </AppText>
          </Touchable>
        )}
      />
    );
  }

  return (
    <>
      <TitleBar icon="grid" title={t('share.goToPage')} subtitle={title}>
        <IconButton icon="x" variant="call" label={t('common.close')} onPress={onClose} />
      </TitleBar>
      <MeasuredView style={styles.grid}>{({ width }) => renderGrid(width)}</MeasuredView>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: spacing.tiny },
  cell: {
    height: sizes.button,
    margin: spacing.tiny,
    borderRadius: radii.tile,
    backgroundColor: colors.callTile,
  },
  currentCell: { borderWidth: 2, borderColor: colors.callSpeaking, backgroundColor: colors.primary },
});
