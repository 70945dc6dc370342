import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { Divider, SwitchRow } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { audioOnlyChanged } from '@/store/connectionSlice';
import { deviceToggled } from '@/store/devicesSlice';

export function AudioOnlyRow(): ReactElement {
  const dispatch = useDispatch();
  const isAudioOnly = useAppSelector(({ connection }) => connection.isAudioOnly);

  function changeMode(value: boolean): void {
    dispatch(audioOnlyChanged(value));
    if (value) {
      dispatch(deviceToggled({ device: 'camera', isEnabled: false }));
    }
  }

  return (
    <>
      <Divider />
      <SwitchRow
        icon="headphones"
        title={t('connection.audioOnly')}
        hint={t('connection.audioOnlyHint')}
        value={isAudioOnly}
        onChange={changeMode}
      />
    </>
  );
}
