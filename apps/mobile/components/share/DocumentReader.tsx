import type { FileShareItem } from '@xinglin/protocol';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, ErrorBanner, Spinner } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useAdapters } from '@/context/ServicesContext';
import { useSharedPages } from '@/hooks/queries/sharedPages';
import { useBackButton } from '@/hooks/useBackButton';
import { getAuthorizationHeaders } from '@/lib/files/authorization';
import { buildReaderHtml } from '@/lib/files/readerHtml';
import { t } from '@/lib/i18n';
import { ContentMessage } from './ContentFrame';
import { TitleBar } from './TitleBar';

export interface SubviewProps {
  item: FileShareItem;
  title: string;
  onClose: () => void;
}

/** All pages of an item, which a viewer reads at their own pace while the presenter goes on. */
export function DocumentReader({ item, title, onClose }: SubviewProps): ReactElement {
  const { serverUrl, files } = useAdapters();
  const { grant } = useActiveMeeting();
  const [firstPage] = useState({ itemId: item.id, pageIndex: item.pageIndex });
  const { data: pages, error, refetch } = useSharedPages(item.id);
  const html = useMemo(
    () =>
      pages && buildReaderHtml({ ...firstPage, pages, serverUrl, headers: getAuthorizationHeaders(grant) }),
    [firstPage, pages, serverUrl, grant],
  );
  useBackButton(onClose);

  return (
    <>
      <TitleBar icon="book-open" title={title} subtitle={t('share.readingAlone')}>
        <Button size="small" label={t('share.backToPresenter')} onPress={onClose} />
      </TitleBar>
      {html !== undefined && <files.HtmlView html={html} baseUrl={serverUrl} label={title} />}
      {error && <ErrorBanner error={error} onRetry={() => void refetch()} />}
      {!pages && !error && (
        <ContentMessage figure={<Spinner color="callText" size="large" />} title={t('files.pageLoading')} />
      )}
    </>
  );
}
