import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Column, Row } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { LIBRARY_IMAGES } from '@/lib/backgrounds/images';
import { selectBackground } from '@/lib/backgrounds/selectBackground';
import { t } from '@/lib/i18n';
import { allowsBackground } from '@/lib/media/capture/constraints';
import { spacing } from '@/lib/theme';
import { BackgroundOption, type BackgroundOptionProps } from './BackgroundOption';
import { AddImageButton, RemoveImageButton } from './UploadButtons';

function listOptions(uploadUris: string[]): BackgroundOptionProps[] {
  const uploads = uploadUris.map((uri, index) => ({
    uri,
    label: t('backgrounds.upload', { number: uploadUris.length - index }),
  }));
  return [
    { kind: 'none', imageUri: null, label: t('backgrounds.none') },
    { kind: 'blur', imageUri: null, label: t('backgrounds.blur') },
    ...[...uploads, ...LIBRARY_IMAGES].map(({ uri, label }) => ({
      kind: 'image' as const,
      imageUri: uri,
      label,
    })),
  ];
}

interface BackgroundPickerProps {
  title: string;
  /** A `row` scrolls sideways, to leave the height of a phone to the camera preview. */
  layout: 'row' | 'grid';
}

export function BackgroundPicker({ title, layout }: BackgroundPickerProps): ReactElement {
  const uploadUris = useAppSelector((state) => state.preferences.uploadedBackgroundUris);
  const { kind, imageUri } = useAppSelector(selectBackground);
  const isAllowed = useAppSelector((state) => allowsBackground(state.devices.cameraFacing));
  const isCameraOn = useAppSelector((state) => state.devices.enabled.camera);
  const cellStyle = layout === 'row' ? styles.rowCell : styles.gridCell;
  const cells = listOptions(uploadUris).map((option) => (
    <View key={option.imageUri ?? option.kind} style={cellStyle}>
      <BackgroundOption {...option} />
    </View>
  ));
  return (
    <Column gap="small">
      <Row justify="space-between">
        <AppText variant="label">{title}</AppText>
        {imageUri !== null && uploadUris.includes(imageUri) && <RemoveImageButton imageUri={imageUri} />}
      </Row>
      <Row role="radiogroup" aria-label={title} style={[styles.cells, layout === 'grid' && styles.grid]}>
        {layout === 'row' ? (
          <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
            {cells}
          </ScrollView>
        ) : (
          cells
        )}
        <View style={cellStyle}>
          <AddImageButton />
        </View>
      </Row>
      {kind !== 'none' && isCameraOn && !isAllowed && (
        <AppText variant="caption">{t('backgrounds.rearCameraNote')}</AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cells: { margin: -spacing.tiny },
  grid: { flexWrap: 'wrap' },
  scroller: { flex: 1, marginRight: spacing.tiny },
  rowCell: { width: 62, padding: spacing.tiny },
  gridCell: { width: '25%', padding: spacing.tiny },
});
