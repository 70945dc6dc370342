import { AppError, getPageUrlPath, type PageReference, type PageVariant } from '@xinglin/protocol';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { AppText, Button, IconDisc, Spinner } from '@/components/ui';
import { useSharedPages } from '@/hooks/queries/sharedPages';
import { useAppSelector } from '@/hooks/useStore';
import { getErrorMessage } from '@/lib/errorMessages';
import { t } from '@/lib/i18n';
import { colors, radii, spacing } from '@/lib/theme';
import { pageImagesRetried, type PageImage } from '@/store/shareSlice';
import { ContentMessage } from './ContentFrame';

interface PageProps {
  page: PageReference;
}

/** `undefined` until the first attempt to download the image has ended. */
export function usePageImage(
  { itemId, pageIndex }: PageReference,
  variant: PageVariant,
): PageImage | undefined {
  return useAppSelector((state) => state.share.pageImages[getPageUrlPath(itemId, pageIndex, variant)]);
}

function ImageLayer({
  uri,
  allowDownscaling,
}: {
  uri?: string;
  allowDownscaling: boolean;
}): ReactElement | null {
  return uri ? (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      allowDownscaling={allowDownscaling}
      // expo-image's own cache would outlast the meeting.
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

/**
 * The preview, covered by the detail image once that has arrived. A magnified page needs every pixel of it.
 * Any other needs a copy that the decoder has reduced, because the GPU drops thin lines when it minifies.
 */
export function PageImages({
  page,
  isMagnified,
}: PageProps & { isMagnified: DerivedValue<boolean> }): ReactElement {
  const previewUri = usePageImage(page, 'preview')?.uri;
  const detailUri = usePageImage(page, 'detail')?.uri;
  const magnifiedStyle = useAnimatedStyle(() => ({ opacity: isMagnified.get() ? 1 : 0 }));
  return (
    <>
      <ImageLayer uri={previewUri} allowDownscaling={false} />
      <ImageLayer uri={detailUri} allowDownscaling />
      <Animated.View style={[StyleSheet.absoluteFill, magnifiedStyle]}>
        <ImageLayer uri={detailUri} allowDownscaling={false} />
      </Animated.View>
    </>
  );
}

/** Tells a clinician that the page on screen is not yet at full resolution. */
export function DetailNotice({ page }: PageProps): ReactElement | null {
  const detail = usePageImage(page, 'detail');
  return detail?.status === 'loaded' ? null : (
    <View style={styles.notice}>
      <AppText variant="badge" color="callText">
        {t(detail ? 'files.detailFailed' : 'files.detailLoading')}
      </AppText>
    </View>
  );
}

function PageFailure({ page, isRetrying }: PageProps & { isRetrying: boolean }): ReactElement {
  const dispatch = useDispatch();
  // A failed download has no body, so the cause is read from the page list.
  const { data: pages, error } = useSharedPages(page.itemId);
  const errorCode = pages?.[page.pageIndex]?.errorCode;
  const cause = errorCode ? new AppError(errorCode, `Page ${page.pageIndex} cannot be rendered`) : error;
  return (
    <ContentMessage
      figure={<IconDisc name="alert-circle" color="callMuted" fill="callTile" />}
      title={t('files.pageFailed')}
      hint={cause ? getErrorMessage(cause) : undefined}
    >
      <Button
        size="small"
        variant="call"
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={() => dispatch(pageImagesRetried())}
      />
    </ContentMessage>
  );
}

/** Stands where the page will be, until its preview has arrived. */
export function PageStatus({ page }: PageProps): ReactElement {
  const preview = usePageImage(page, 'preview');
  return preview ? (
    <PageFailure page={page} isRetrying={preview.status === 'retrying'} />
  ) : (
    <ContentMessage figure={<Spinner color="callText" size="large" />} title={t('files.pageLoading')} />
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radii.round,
    backgroundColor: colors.callOverlay,
    pointerEvents: 'none',
  },
});
