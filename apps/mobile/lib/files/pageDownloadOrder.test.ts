import { buildFileItem, buildShare, SCREEN_ITEM } from '../../../../test/app/sharing';
import { selectPageDownloadOrder } from './pageDownloadOrder';

const ecgItem = buildFileItem({ id: 'ecg', pageIndex: 2 });

it('puts the neighbouring pages and the other tabs before the detail image', () => {
  const share = buildShare('other', buildFileItem({ pageIndex: 1 }), ecgItem);

  expect(selectPageDownloadOrder({ share })).toEqual([
    '/share-items/labs/pages/1/preview',
    '/share-items/labs/pages/2/preview',
    '/share-items/labs/pages/0/preview',
    '/share-items/ecg/pages/2/preview',
    '/share-items/labs/pages/1/detail',
  ]);
});

it('downloads only the previews of the tabs while the screen is shown', () => {
  const share = buildShare('other', SCREEN_ITEM, ecgItem);

  expect(selectPageDownloadOrder({ share })).toEqual(['/share-items/ecg/pages/2/preview']);
});
