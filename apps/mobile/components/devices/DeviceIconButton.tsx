import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui';
import { useDeviceToggle } from '@/hooks/useDeviceToggle';
import type { DeviceKind } from '@/lib/media/adapters';

interface DeviceIconButtonProps {
  device: DeviceKind;
  /** The appearance while the device is on. */
  variant: 'call' | 'callOverlay';
  size?: number;
}

export function DeviceIconButton({ device, variant, size }: DeviceIconButtonProps): ReactElement {
  const { isEnabled, isPaused, ...toggle } = useDeviceToggle(device);
  return <IconButton {...toggle} size={size} variant={isEnabled && !isPaused ? variant : 'callOff'} />;
}
