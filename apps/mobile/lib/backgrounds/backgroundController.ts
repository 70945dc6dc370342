import { backgroundFailed } from '@/store/devicesSlice';
import { playHaptic } from '../haptics';
import { t } from '../i18n';
import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import { showToast } from '../toasts';
import type { Unsubscribe } from '../ValueStore';
import { getImageSource } from './images';
import { selectBackground } from './selectBackground';
import type { BackgroundEffect } from './VirtualBackground';

function getChosenEffect({ adapters, store }: AppServices): BackgroundEffect | null {
  const { kind, imageUri } = selectBackground(store.getState());
  if (imageUri !== null) {
    return { kind: 'image', source: getImageSource(imageUri, adapters.media.backgroundStorage) };
  }
  return kind === 'blur' ? { kind } : null;
}

/** Keeps the media session on the chosen background, and tells the user when it falls back to none. */
export function startBackgroundController({ media }: ActiveMeeting, services: AppServices): Unsubscribe[] {
  const applyBackground = (): void => media.setBackground(getChosenEffect(services));
  applyBackground();
  return [
    services.store.subscribe(applyBackground),
    media.onBackgroundFailed((failure) => {
      services.store.dispatch(backgroundFailed());
      playHaptic('attentionNeeded');
      showToast(t(`backgrounds.${failure}`), 'danger');
    }),
  ];
}
