import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { ActionRow, Divider } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { panelClosed, panelOpened } from '@/store/callSlice';
import { cameraSwitched } from '@/store/devicesSlice';
import { OriginalAudioRow } from './OriginalAudioRow';

/** The camera and audio rows of the More panel. */
export function DeviceRows(): ReactElement {
  const dispatch = useDispatch();
  const isCameraOn = useAppSelector((state) => state.devices.enabled.camera);

  function switchCamera(): void {
    dispatch(cameraSwitched());
    dispatch(panelClosed());
  }

  return (
    <>
      <ActionRow
        icon="refresh-cw"
        title={t('devices.switchCamera')}
        isDisabled={!isCameraOn}
        onPress={switchCamera}
      />
      <Divider />
      <ActionRow
        icon="image"
        title={t('backgrounds.title')}
        hasChevron
        onPress={() => dispatch(panelOpened('background'))}
      />
      <Divider />
      <OriginalAudioRow />
    </>
  );
}
