import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';

export function InterruptionBanner(): ReactElement | null {
  const isInterrupted = useAppSelector((state) => state.devices.isInterrupted);
  return isInterrupted ? <Banner tone="notice" icon="phone-call" message={t('devices.interrupted')} /> : null;
}
