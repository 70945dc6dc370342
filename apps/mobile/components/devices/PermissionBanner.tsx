import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { Banner } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { DEVICE_KINDS } from '@/lib/media/adapters';
import { showErrorToast } from '@/lib/toasts';
import { permissionBannerDismissed } from '@/store/devicesSlice';

export function PermissionBanner({ isDismissible }: { isDismissible?: boolean }): ReactElement | null {
  const dispatch = useDispatch();
  const { openSystemSettings } = useAdapters();
  const permissions = useAppSelector((state) => state.devices.permissions);
  const [firstDenied, secondDenied] = DEVICE_KINDS.filter((device) => permissions[device] === 'denied');
  const isDismissed = useAppSelector((state) => state.devices.isPermissionBannerDismissed);
  if (!firstDenied || isDismissed) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alert-triangle"
      message={t(secondDenied ? 'devices.bothDenied' : `devices.${firstDenied}Denied`)}
      action={{
        label: t('devices.openSettings'),
        onPress: () => void openSystemSettings().catch(showErrorToast),
      }}
      onDismiss={isDismissible ? () => dispatch(permissionBannerDismissed()) : undefined}
    />
  );
}
