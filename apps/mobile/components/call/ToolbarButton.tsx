import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText, Icon, Touchable, type IconName } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { useAppSelector } from '@/hooks/useStore';
import { colors, radii, sizes, spacing, type ColorName } from '@/lib/theme';
import { panelClosed, panelOpened, type PanelName } from '@/store/callSlice';

const MAX_BADGE_COUNT = 99;

const APPEARANCES = {
  default: { fill: 'callToolbar', icon: 'callText' },
  active: { fill: 'primary', icon: 'onPrimary' },
  off: { fill: 'callText', icon: 'danger' },
} as const satisfies Record<string, { fill: ColorName; icon: ColorName }>;

interface ToolbarButtonProps {
  icon: IconName;
  /** The text under the icon. */
  caption: string;
  /** What a screen reader announces; it should include what the badge counts. */
  label?: string;
  appearance?: keyof typeof APPEARANCES;
  badgeCount?: number;
  badgeEmoji?: string;
  onPress: () => void;
}

export function ToolbarButton({
  icon,
  caption,
  label = caption,
  appearance = 'default',
  badgeCount = 0,
  badgeEmoji,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const { isShort } = useFormFactor();
  return (
    <Touchable label={label} style={styles.button} onPress={onPress}>
      <View style={[styles.iconBox, { backgroundColor: colors[APPEARANCES[appearance].fill] }]}>
        <Icon name={icon} size={22} color={APPEARANCES[appearance].icon} />
        {badgeEmoji !== undefined && (
          <AppText aria-hidden allowFontScaling={false} style={styles.emojiBadge}>
            {badgeEmoji}
          </AppText>
        )}
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="badge" color="onPrimary" allowFontScaling={false}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      {!isShort && (
        <AppText
          variant="toolbar"
          color="callText"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

/** Opens a panel, or closes it if it is open. */
export function PanelButton({
  panel,
  ...props
}: Omit<ToolbarButtonProps, 'onPress'> & { panel: PanelName }): ReactElement {
  const dispatch = useDispatch();
  const isOpen = useAppSelector((state) => state.call.openPanel === panel);
  return (
    <ToolbarButton
      {...props}
      appearance={isOpen ? 'active' : props.appearance}
      onPress={() => dispatch(isOpen ? panelClosed() : panelOpened(panel))}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 86, alignItems: 'center', gap: 2 },
  iconBox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  emojiBadge: { position: 'absolute', top: -2, right: -4 },
  badge: {
    position: 'absolute',
    top: 0,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
});
