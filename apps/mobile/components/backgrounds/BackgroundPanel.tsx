import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PanelBody } from '@/components/call/PanelBody';
import { PreviewFrame } from '@/components/devices/PreviewFrame';
import { SessionPreview } from '@/components/devices/SessionPreview';
import { useFormFactor } from '@/hooks/useFormFactor';
import { t } from '@/lib/i18n';
import { BackgroundPicker } from './BackgroundPicker';

export function BackgroundPanel(): ReactElement {
  const { isShort } = useFormFactor();
  return (
    <PanelBody>
      {!isShort && <PreviewFrame style={styles.preview} video={<SessionPreview />} />}
      <BackgroundPicker title={t('backgrounds.choose')} layout="grid" />
    </PanelBody>
  );
}

const styles = StyleSheet.create({ preview: { height: 210 } });
