import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { SwitchRow } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { originalAudioChanged } from '@/store/preferencesSlice';

export function OriginalAudioRow(): ReactElement {
  const dispatch = useDispatch();
  const originalAudio = useAppSelector((state) => state.preferences.originalAudio);
  return (
    <SwitchRow
      icon="activity"
      title={t('devices.originalAudio')}
      hint={t(originalAudio ? 'devices.originalAudioOnHint' : 'devices.originalAudioHint')}
      value={originalAudio}
      onChange={(value) => dispatch(originalAudioChanged(value))}
    />
  );
}
