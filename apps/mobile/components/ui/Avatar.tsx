import { Avatar as GluestackAvatar } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { getInitials } from '@xinglin/protocol';
import { colors } from '@/lib/theme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
  isSolid?: boolean;
}

export function Avatar({ name, size = 44, isSolid }: AvatarProps): ReactElement {
  const fontSize = Math.round(size * 0.34);
  return (
    <GluestackAvatar
      aria-hidden
      style={{ width: size, height: size, backgroundColor: isSolid ? colors.primary : colors.tint }}
    >
      <AppText
        variant="section"
        color={isSolid ? 'onPrimary' : 'primaryText'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name)}
      </AppText>
    </GluestackAvatar>
  );
}
