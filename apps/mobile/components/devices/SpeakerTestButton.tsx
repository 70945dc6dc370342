import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import chime from '@/assets/chime.wav';
import { Button, IconButton } from '@/components/ui';
import { t } from '@/lib/i18n';
import { showErrorToast } from '@/lib/toasts';

/** Plays a chime. It belongs on Pre-join only, because expo-audio reconfigures the audio session. */
export function SpeakerTestButton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  // By default the player deactivates the audio session when it ends, which could silence a call just joined.
  const player = useAudioPlayer(chime, { keepAudioSessionActive: true });
  const { playing } = useAudioPlayerStatus(player);

  async function playChime(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true });
    await player.seekTo(0);
    player.play();
  }

  return playing ? (
    <Button
      size="small"
      variant="callOverlay"
      icon="volume-2"
      label={t('devices.testingSpeaker')}
      style={style}
      onPress={() => player.pause()}
    />
  ) : (
    <IconButton
      variant="callOverlay"
      icon="volume-2"
      label={t('devices.testSpeaker')}
      style={style}
      onPress={() => void playChime().catch(showErrorToast)}
    />
  );
}
