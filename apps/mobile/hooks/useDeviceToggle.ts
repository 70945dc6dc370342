import type { IconName } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { enableDevice } from '@/lib/devices/permissions';
import { playHaptic } from '@/lib/haptics';
import { t, type MessageKey } from '@/lib/i18n';
import type { DeviceKind } from '@/lib/media/adapters';
import { showErrorToast } from '@/lib/toasts';
import { deviceToggled } from '@/store/devicesSlice';
import { useAppSelector } from './useStore';

const APPEARANCES: Record<DeviceKind, Record<'on' | 'off', { icon: IconName; labelKey: MessageKey }>> = {
  microphone: {
    on: { icon: 'mic', labelKey: 'devices.mute' },
    off: { icon: 'mic-off', labelKey: 'devices.unmute' },
  },
  camera: {
    on: { icon: 'video', labelKey: 'devices.turnCameraOff' },
    off: { icon: 'video-off', labelKey: 'devices.turnCameraOn' },
  },
};
const PAUSED_APPEARANCE = { icon: 'mic-off', labelKey: 'devices.stayMuted' } as const;

interface DeviceToggle {
  isEnabled: boolean;
  /** Turned on, but silent until a phone call ends. */
  isPaused: boolean;
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function useDeviceToggle(device: DeviceKind): DeviceToggle {
  const services = useServices();
  const isEnabled = useAppSelector((state) => state.devices.enabled[device]);
  const isInterrupted = useAppSelector((state) => state.devices.isInterrupted);
  const isPaused = isEnabled && isInterrupted && device === 'microphone';
  const { icon, labelKey } = isPaused ? PAUSED_APPEARANCE : APPEARANCES[device][isEnabled ? 'on' : 'off'];

  function toggleDevice(): void {
    playHaptic('controlToggled');
    if (isEnabled) {
      services.store.dispatch(deviceToggled({ device, isEnabled: false }));
    } else {
      enableDevice(services, device).catch(showErrorToast);
    }
  }

  return { isEnabled, isPaused, icon, label: t(labelKey), onPress: toggleDevice };
}
