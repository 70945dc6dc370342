import { getPageUrlPath, type PageReference, type Size } from '@xinglin/protocol';
import { language, t } from '../i18n';
import { colors } from '../theme';

const STYLES = `
  body { margin: 0 auto; max-width: 960px; padding: 0 6px; background: ${colors.callBackground};
    font: 13px/18px system-ui, sans-serif; text-align: center; -webkit-touch-callout: none; }
  figure { margin: 0; }
  figcaption { padding: 8px 0 14px; color: ${colors.callSecondary}; }
  div { position: relative; background: ${colors.callTile}; color: ${colors.callText}; }
  span { position: absolute; top: 48%; left: 0; width: 100%; }
  img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; pointer-events: none; }
  img:not([src]) { display: none; }`;

// An <img> cannot send the Authorization header, so the script fetches each page as it scrolls into view.
// A page that leaves the view is released, which keeps the memory of a 500-page document constant.
const SCRIPT = `
  const DETAIL_DELAY_MS = 600;
  function addPage(page) {
    const figure = document.body.appendChild(document.createElement('figure'));
    figure.innerHTML = '<div><span></span><img></div><figcaption></figcaption>';
    const [frame, status, image, caption] = figure.querySelectorAll('*');
    frame.style.paddingTop = (100 * page.height) / page.width + '%';
    image.alt = caption.textContent = page.label;
    let download = new AbortController();
    let hasFailed = false;

    // The preview covers the status, so the caption says that the page is not at full resolution.
    function showNotice(notice) {
      caption.textContent = notice ? page.label + ' · ' + notice : page.label;
    }
    function releasePage() {
      download.abort();
      URL.revokeObjectURL(image.src);
      image.removeAttribute('src');
      showNotice('');
    }
    async function showImage(url, signal) {
      const response = await fetch(url, { headers: reader.headers, signal });
      if (!response.ok) throw new Error('The page request has status ' + response.status);
      const blob = await response.blob();
      URL.revokeObjectURL(image.src);
      image.src = URL.createObjectURL(blob);
      status.textContent = '';
    }
    async function loadPage() {
      releasePage();
      download = new AbortController();
      const { signal } = download;
      hasFailed = false;
      status.textContent = reader.loadingText;
      try {
        await showImage(page.previewUrl, signal);
        showNotice(reader.detailLoadingText);
        await new Promise((resolve) => setTimeout(resolve, DETAIL_DELAY_MS));
        await showImage(page.detailUrl, signal);
        showNotice('');
      } catch (error) {
        if (signal.aborted) return;
        hasFailed = true;
        status.textContent = reader.failedText;
        if (image.src) showNotice(reader.detailFailedText);
      }
    }
    figure.onclick = () => hasFailed && loadPage();
    new IntersectionObserver((entries) => (entries.pop().isIntersecting ? loadPage() : releasePage()), {
      rootMargin: '50% 0px',
    }).observe(frame);
    return figure;
  }
  window.scrollTo(0, reader.pages.map(addPage)[reader.pageIndex].offsetTop);`;

interface ReaderOptions extends PageReference {
  pages: Size[];
  serverUrl: string;
  headers: Record<string, string>;
}

/** A scrolling document of an item's rendered pages, opened at `pageIndex`. */
export function buildReaderHtml({ itemId, pageIndex, pages, serverUrl, headers }: ReaderOptions): string {
  const reader = {
    headers,
    pageIndex,
    loadingText: t('common.loading'),
    failedText: t('files.readerPageFailed'),
    detailLoadingText: t('files.detailLoading'),
    detailFailedText: t('files.readerDetailFailed'),
    pages: pages.map(({ width, height }, index) => ({
      width,
      height,
      label: t('share.pageOf', { number: index + 1, total: pages.length }),
      previewUrl: serverUrl + getPageUrlPath(itemId, index, 'preview'),
      detailUrl: serverUrl + getPageUrlPath(itemId, index, 'detail'),
    })),
  };
  return `<!doctype html><html lang="${language}"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=10">
    <style>${STYLES}</style>
    <body><script>const reader = ${JSON.stringify(reader).replaceAll('<', '\\u003c')};${SCRIPT}</script>`;
}
