import { fitViewport, getLabelledStrokes, type PageReference } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useIsFullScreen } from '@/hooks/useIsFullScreen';
import { isPageMagnified } from '@/lib/share/viewportChanges';
import { PageImages } from './PageImages';
import { AuthorLabel, StrokeLayer } from './StrokeLayer';
import { useDrawing } from './useDrawing';
import { ZoomArea } from './ZoomArea';
import type { ZoomGestureOptions } from './zoomGesture';

interface AnnotatedPageProps extends Omit<ZoomGestureOptions, 'drawGesture'> {
  page: PageReference;
  label: string;
  isDrawing: boolean;
}

/** A zoomable page with everyone's strokes. Full screen omits the authors' names, which can cover a finding. */
export function AnnotatedPage({ page, isDrawing, ...props }: AnnotatedPageProps): ReactElement {
  const { viewport } = props.control;
  const { pageSize, viewSize } = props.layout;
  const transform = useDerivedValue(() => fitViewport(viewport.get(), pageSize, viewSize));
  const isMagnified = useDerivedValue(() => isPageMagnified(viewport.get(), { pageSize, viewSize }));
  const isFullScreen = useIsFullScreen();
  const { gesture, strokes, draft } = useDrawing(page, transform);
  return (
    <ZoomArea
      {...props}
      drawGesture={isDrawing ? gesture : undefined}
      content={<PageImages page={page} isMagnified={isMagnified} />}
    >
      {(isDrawing || strokes.length > 0) && (
        <StrokeLayer strokes={strokes} draft={draft} transform={transform} viewSize={viewSize} />
      )}
      {!isFullScreen &&
        getLabelledStrokes(strokes).map((stroke) => (
          <AuthorLabel key={stroke.authorId} stroke={stroke} transform={transform} viewSize={viewSize} />
        ))}
    </ZoomArea>
  );
}
