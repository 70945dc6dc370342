import { MAX_SHARE_ITEM_COUNT, MAX_STROKE_COUNT } from '@xinglin/protocol';
import { defineMessages } from '../defineMessages';

export const shareMessages = defineMessages({
  title: { en: 'Share', zh: '共享' },
});

export const shareErrorMessages = defineMessages({
  share_in_progress: {
    en: 'Someone else is presenting. Ask to take over first.',
    zh: '其他人正在共享，请先申请接替共享。',
  },
  share_item_limit_exceeded: {
    en: `You can share up to ${MAX_SHARE_ITEM_COUNT} items. Remove one first.`,
    zh: `最多同时共享 ${MAX_SHARE_ITEM_COUNT} 项内容，请先移除一项。`,
  },
  share_item_not_found: { en: 'That is no longer being shared.', zh: '该内容已停止共享。' },
  share_room_changed: {
    en: 'You changed rooms, so this was not shared.',
    zh: '您已切换会场，该内容未共享。',
  },
  take_over_pending: {
    en: 'Someone else has already asked to present. Try again shortly.',
    zh: '已有其他人申请共享，请稍后再试。',
  },
  take_over_expired: { en: 'That request is no longer open.', zh: '该申请已失效。' },
  stroke_limit_exceeded: {
    en: `This share already has ${MAX_STROKE_COUNT} marks. Undo or clear some first.`,
    zh: `批注已达 ${MAX_STROKE_COUNT} 笔上限，请先撤销或清除部分批注。`,
  },
});
