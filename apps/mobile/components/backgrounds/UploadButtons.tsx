import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Spinner, Touchable } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { addBackground, removeBackground } from '@/lib/backgrounds/uploads';
import { showDialog } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { colors, spacing } from '@/lib/theme';
import { optionStyles } from './BackgroundOption';

export function AddImageButton(): ReactElement {
  const services = useServices();
  const [isAdding, setIsAdding] = useState(false);

  function addImage(): void {
    setIsAdding(true);
    void addBackground(services).finally(() => setIsAdding(false));
  }

  return (
    <Touchable
      label={t('backgrounds.add')}
      disabled={isAdding}
      style={[optionStyles.tile, styles.add]}
      onPress={addImage}
    >
      {isAdding ? <Spinner /> : <Icon name="plus" size={22} />}
    </Touchable>
  );
}

export function RemoveImageButton({ imageUri }: { imageUri: string }): ReactElement {
  const services = useServices();
  const label = t('backgrounds.remove');

  function confirmRemoval(): void {
    showDialog({
      title: t('backgrounds.removeTitle'),
      message: t('backgrounds.removeMessage'),
      actions: [
        {
          label: t('backgrounds.confirmRemove'),
          variant: 'danger',
          onPress: () => removeBackground(services, imageUri),
        },
      ],
    });
  }

  return (
    <Touchable label={label} style={styles.remove} onPress={confirmRemoval}>
      <Icon name="trash-2" size={15} color="dangerText" />
      <AppText variant="captionStrong" color="dangerText" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  add: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  // The negative margin keeps the options still when this button appears above them.
  remove: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, marginVertical: -spacing.medium },
});
