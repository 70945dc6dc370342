import { use, type ReactElement } from 'react';
import { BackgroundPicker } from '@/components/backgrounds/BackgroundPicker';
import { Card } from '@/components/ui';
import { ActiveMeetingContext } from '@/context/ActiveMeetingContext';
import { useFormFactor } from '@/hooks/useFormFactor';
import { t } from '@/lib/i18n';
import { OriginalAudioRow } from './OriginalAudioRow';

/** The device's preferences for a call, as Pre-join and Settings show them. */
export function MediaOptions(): ReactElement {
  const { isTablet } = useFormFactor();
  const isPrejoin = use(ActiveMeetingContext) !== null;
  const picker = (
    <BackgroundPicker title={t('backgrounds.title')} layout={isPrejoin && !isTablet ? 'row' : 'grid'} />
  );
  return (
    <>
      {isPrejoin ? picker : <Card>{picker}</Card>}
      <Card hasRows>
        <OriginalAudioRow />
      </Card>
    </>
  );
}
