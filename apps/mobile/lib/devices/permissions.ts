import { deviceToggled, permissionChecked, permissionRequestDenied } from '@/store/devicesSlice';
import { DEVICE_KINDS, type DeviceKind } from '../media/adapters';
import type { AppServices } from '../services';

/** Asks for the permission if necessary. Without it, the device stays off. */
export async function enableDevice({ adapters, store }: AppServices, device: DeviceKind): Promise<void> {
  const isGranted =
    store.getState().devices.permissions[device] === 'granted' ||
    (await adapters.media.requestPermission(device));
  store.dispatch(permissionChecked({ device, isGranted }));
  store.dispatch(deviceToggled({ device, isEnabled: isGranted }));
  if (!isGranted) {
    store.dispatch(permissionRequestDenied());
  }
}

/** One after the other, because Android shows one permission prompt at a time. */
export async function enableAllDevices(services: AppServices): Promise<void> {
  const meeting = services.activeMeeting.getValue();
  for (const device of DEVICE_KINDS) {
    if (services.activeMeeting.getValue() === meeting) {
      await enableDevice(services, device);
    }
  }
}

/** Picks up a permission granted in system settings. It turns no device on. */
export async function recheckDeniedPermissions({ adapters, store }: AppServices): Promise<void> {
  for (const device of DEVICE_KINDS) {
    if (store.getState().devices.permissions[device] === 'denied') {
      store.dispatch(permissionChecked({ device, isGranted: await adapters.media.hasPermission(device) }));
    }
  }
}
