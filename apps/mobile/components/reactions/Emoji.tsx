import type { ReactionEmoji } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui';
import type { MessageKey } from '@/lib/i18n';

export const EMOJI_LABEL_KEYS: Record<ReactionEmoji, MessageKey> = {
  '👍': 'reactions.thumbsUp',
  '👏': 'reactions.clap',
  '👌': 'reactions.ok',
  '🙏': 'reactions.thanks',
  '🤔': 'reactions.thinking',
  '❤️': 'reactions.heart',
};

export function Emoji({ emoji, size }: { emoji: string; size: number }): ReactElement {
  return (
    <AppText color="text" allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.3 }}>
      {emoji}
    </AppText>
  );
}
