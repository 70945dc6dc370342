import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch } from 'react-redux';
import { AppText, Icon, IconDisc, Touchable } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import { getImageSource } from '@/lib/backgrounds/images';
import { selectBackground } from '@/lib/backgrounds/selectBackground';
import { playHaptic } from '@/lib/haptics';
import { colors, radii, spacing } from '@/lib/theme';
import { backgroundChosen, type BackgroundChoice } from '@/store/preferencesSlice';

export interface BackgroundOptionProps extends BackgroundChoice {
  label: string;
}

export function BackgroundOption({ label, ...choice }: BackgroundOptionProps): ReactElement {
  const dispatch = useDispatch();
  const { backgroundStorage } = useAdapters().media;
  const isSelected = useAppSelector((state) => shallowEqual(selectBackground(state), choice));

  function chooseBackground(): void {
    playHaptic('controlToggled');
    dispatch(backgroundChosen(choice));
  }

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      style={[optionStyles.tile, styles.option]}
      onPress={chooseBackground}
    >
      {choice.imageUri === null ? (
        <>
          <Icon name={choice.kind === 'blur' ? 'droplet' : 'slash'} size={18} />
          <AppText variant="toolbar" color="primaryText" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </>
      ) : (
        <>
          {/* Shows while the image loads, and if its file is lost. */}
          <Icon name="image" size={18} />
          <Image
            source={getImageSource(choice.imageUri, backgroundStorage)}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      {isSelected && (
        <View style={styles.selection}>
          {choice.imageUri !== null && <IconDisc name="check" size={22} color="onPrimary" fill="primary" />}
        </View>
      )}
    </Touchable>
  );
}

export const optionStyles = StyleSheet.create({
  tile: { height: 58, alignItems: 'center', overflow: 'hidden', borderRadius: radii.tile },
});

const styles = StyleSheet.create({
  option: { gap: 2, backgroundColor: colors.tint },
  selection: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.tiny,
    borderWidth: 2.5,
    borderRadius: radii.tile,
    borderColor: colors.primary,
  },
});
