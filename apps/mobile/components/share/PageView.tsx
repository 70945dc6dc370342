import type { FileShareItem } from '@xinglin/protocol';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { selectIsPresenter } from '@/lib/share/shareSelectors';
import { rotateViewport } from '@/lib/share/viewportChanges';
import { AnnotatedPage } from './AnnotatedPage';
import { ContentFrame, ControlButton } from './ContentFrame';
import { DrawingControls } from './DrawingControls';
import { DetailNotice, PageStatus, usePageImage } from './PageImages';
import { PageCounter, PageTurner } from './PageTurner';
import { useSharedViewport } from './useSharedViewport';
import { ZoomButton } from './ZoomArea';

interface PageViewProps {
  item: FileShareItem;
  title: string;
  fullScreenButton: ReactNode;
  onOpen: (subview: 'reader' | 'pagePicker') => void;
}

/** The page that the room is looking at, with its controls. It is mounted anew for each page. */
export function PageView({ item, title, fullScreenButton, onOpen }: PageViewProps): ReactElement {
  const { id: itemId, pageIndex, pageCount, pageSize } = item;
  const page = useMemo(() => ({ itemId, pageIndex }), [itemId, pageIndex]);
  const isPresenter = useMeetingState(selectIsPresenter);
  const { control, isFollowing, followPresenter } = useSharedViewport(page, item.viewport, isPresenter);
  const hasImage = usePageImage(page, 'preview')?.status === 'loaded';
  const [isDrawing, setIsDrawing] = useState(false);
  const setPage = useCommand('share.setPage');

  function turnPage(pageOffset: number): void {
    // Taps that are faster than the server's answer add up.
    const targetIndex = (setPage.isPending ? setPage.variables.pageIndex : pageIndex) + pageOffset;
    if (targetIndex >= 0 && targetIndex < pageCount) {
      setPage.mutate({ itemId, pageIndex: targetIndex });
    }
  }

  const paging = isPresenter ? (
    <PageTurner item={item} onTurn={turnPage} onOpenPicker={() => onOpen('pagePicker')} />
  ) : (
    <>
      <PageCounter item={item} />
      <ControlButton icon="book-open" label={t('share.readAll')} onPress={() => onOpen('reader')} />
    </>
  );
  const viewingControls = (
    <>
      {pageCount > 1 && paging}
      <ControlButton
        icon="edit-2"
        label={t('share.draw')}
        isDisabled={!hasImage}
        onPress={() => setIsDrawing(true)}
      />
      <ZoomButton control={control} />
      <ControlButton
        icon="rotate-cw"
        label={t('share.rotate')}
        onPress={() => control.changeViewport(rotateViewport)}
      />
      {fullScreenButton}
    </>
  );

  return (
    <ContentFrame
      controls={
        isDrawing ? <DrawingControls page={page} onDone={() => setIsDrawing(false)} /> : viewingControls
      }
      notices={
        <>
          {!isFollowing && (
            <Button
              size="small"
              icon="crosshair"
              label={t('share.backToPresenter')}
              onPress={followPresenter}
            />
          )}
          {hasImage && <DetailNotice page={page} />}
        </>
      }
    >
      {(viewSize) =>
        hasImage ? (
          <AnnotatedPage
            page={page}
            label={t('share.pageLabel', { title, number: pageIndex + 1, total: pageCount })}
            control={control}
            layout={{ pageSize, viewSize }}
            isDrawing={isDrawing}
            onSwipe={isPresenter ? turnPage : undefined}
          />
        ) : (
          <PageStatus page={page} />
        )
      }
    </ContentFrame>
  );
}
