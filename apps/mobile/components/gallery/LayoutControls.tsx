import type { ReactElement } from 'react';
import { ActionRow, Card, Divider } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useDeployLayout } from '@/hooks/useDeployLayout';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useDraftOrder, useTileLayout } from '@/hooks/useTileLayout';
import { selectBaseOrder } from '@/lib/gallery/tileOrder';
import { t } from '@/lib/i18n';
import { EditLayoutRow } from './EditLayoutRow';

/** The layout card of Host Controls. */
export function LayoutControls(): ReactElement {
  const baseOrder = useTileLayout(selectBaseOrder);
  const draftOrder = useDraftOrder();
  const isDeployed = useMeetingState(({ deployedOrder }) => deployedOrder !== null);
  const spotlightCount = useMeetingState(({ spotlightIds }) => spotlightIds.length);
  const { deployLayout, isDeploying } = useDeployLayout();
  const release = useCommand('layout.release');
  const clearSpotlight = useCommand('spotlight.clear');
  return (
    <Card hasRows>
      <EditLayoutRow />
      <Divider />
      {isDeployed ? (
        <ActionRow
          icon="unlock"
          title={t('layout.release')}
          hint={t('layout.releaseHint')}
          isLoading={release.isPending}
          onPress={() => release.mutate({})}
        />
      ) : (
        <ActionRow
          icon="cast"
          title={t('layout.deploy')}
          hint={t('layout.deployHint')}
          isLoading={isDeploying}
          onPress={() => deployLayout(draftOrder ?? baseOrder)}
        />
      )}
      <Divider />
      <ActionRow
        icon="star"
        title={t('layout.clearSpotlight')}
        hint={
          spotlightCount > 0
            ? t('layout.spotlightCount', { count: spotlightCount })
            : t('layout.spotlightHint')
        }
        isDisabled={spotlightCount === 0}
        isLoading={clearSpotlight.isPending}
        onPress={() => clearSpotlight.mutate({})}
      />
    </Card>
  );
}
