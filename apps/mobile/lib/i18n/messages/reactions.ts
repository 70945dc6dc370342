import { defineMessages } from '../defineMessages';

export const reactionMessages = defineMessages({
  title: { en: 'Reactions', zh: '表情' },
  toolbarLabel: { en: 'React', zh: '表情' },
  thumbsUp: { en: 'Thumbs up', zh: '点赞' },
  clap: { en: 'Applause', zh: '鼓掌' },
  ok: { en: 'OK', zh: '好的' },
  thanks: { en: 'Thank you', zh: '感谢' },
  thinking: { en: 'Thinking', zh: '思考' },
  heart: { en: 'Heart', zh: '爱心' },
  raiseHand: { en: 'Raise hand', zh: '举手' },
  lowerHand: { en: 'Lower hand', zh: '手放下' },
  handRaised: { en: 'Hand raised', zh: '已举手' },
});
