import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PanelBody } from '@/components/call/PanelBody';
import { PreviewFrame } from '@/components/devices/PreviewFrame';
import { SessionPreview } from '@/components/devices/SessionPreview';
import { useFormFactor } from '@/hooks/useFormFactor';
import { t } from '@/lib/i18n';
import { BackgroundPicker } from './BackgroundPicker';

const PREVIEW_HEIGHT_RATIO = 0.21;
const MAX_PREVIEW_HEIGHT = 200;

export function BackgroundPanel(): ReactElement {
  const { isShort } = useFormFactor();
  const previewHeight = Math.min(useWindowDimensions().height * PREVIEW_HEIGHT_RATIO, MAX_PREVIEW_HEIGHT);
  return (
    <PanelBody>
      {!isShort && (
        <PreviewFrame style={[styles.preview, { height: previewHeight }]} video={<SessionPreview />} />
      )}
      <BackgroundPicker title={t('backgrounds.choose')} layout="grid" />
    </PanelBody>
  );
}

const styles = StyleSheet.create({ preview: { alignSelf: 'center', aspectRatio: 3 / 2 } });
