import type { FileShareItem } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { t } from '@/lib/i18n';
import { ControlButton } from './ContentFrame';

const PAGE_COUNTER_WIDTH = 68;

export function PageCounter({ item: { pageIndex, pageCount } }: { item: FileShareItem }): ReactElement {
  return (
    <AppText
      variant={pageCount < 100 ? 'label' : 'captionStrong'}
      color="callText"
      isCentered
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.counter}
    >
      {pageIndex + 1} / {pageCount}
    </AppText>
  );
}

interface PageTurnerProps {
  item: FileShareItem;
  onTurn: (pageOffset: number) => void;
  onOpenPicker: () => void;
}

export function PageTurner({ item, onTurn, onOpenPicker }: PageTurnerProps): ReactElement {
  return (
    <>
      <ControlButton
        icon="chevron-left"
        label={t('share.previousPage')}
        isDisabled={item.pageIndex === 0}
        onPress={() => onTurn(-1)}
      />
      <Touchable label={t('share.goToPage')} onPress={onOpenPicker}>
        <PageCounter item={item} />
      </Touchable>
      <ControlButton
        icon="chevron-right"
        label={t('share.nextPage')}
        isDisabled={item.pageIndex === item.pageCount - 1}
        onPress={() => onTurn(1)}
      />
    </>
  );
}

const styles = StyleSheet.create({ counter: { width: PAGE_COUNTER_WIDTH } });
