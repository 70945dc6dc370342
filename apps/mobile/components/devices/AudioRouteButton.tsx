import type { ReactElement } from 'react';
import { IconButton, type IconName } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import type { AudioRoute } from '@/lib/devices/adapters';
import { showMenu } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { showToast } from '@/lib/toasts';

const ROUTE_ICONS: Record<AudioRoute, IconName> = {
  speaker: 'volume-2',
  earpiece: 'phone',
  headphones: 'headphones',
  bluetooth: 'bluetooth',
};

/** Shows where the call's sound plays, and offers the other outputs. */
export function AudioRouteButton(): ReactElement {
  const { systemCall } = useAdapters().media;
  const { available, selected } = useAppSelector((state) => state.devices.audioRoutes);
  const selectedName = t(`devices.${selected}`);

  function selectRoute(route: AudioRoute): void {
    systemCall.selectAudioRoute(route).catch(() => showToast(t('devices.audioRouteFailed'), 'danger'));
  }

  function showRoutes(): void {
    showMenu({
      title: t('devices.audioRoute'),
      actions: available.map((route) => ({
        label: route === selected ? t('devices.routeInUse', { route: selectedName }) : t(`devices.${route}`),
        icon: route === selected ? 'check' : ROUTE_ICONS[route],
        onPress: () => selectRoute(route),
      })),
    });
  }

  return (
    <IconButton
      variant="call"
      icon={ROUTE_ICONS[selected]}
      label={t('devices.currentAudioRoute', { route: selectedName })}
      onPress={showRoutes}
    />
  );
}
