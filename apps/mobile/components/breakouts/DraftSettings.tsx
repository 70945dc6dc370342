import { ASSIGNMENT_MODES, MAX_BREAKOUT_ROOM_COUNT, type CommandPayloads } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconButton, Row, SegmentedControl } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';

export const DEFAULT_DRAFT_SETTINGS: CommandPayloads['breakout.configure'] = {
  roomCount: 2,
  mode: 'automatic',
};

/** Shows the requested values until the server answers, so that quick taps add up. */
export function DraftSettings(): ReactElement {
  const configure = useCommand('breakout.configure');
  const storedSettings = useMeetingState(({ breakout }) =>
    breakout ? { roomCount: breakout.rooms.length, mode: breakout.mode } : DEFAULT_DRAFT_SETTINGS,
  );
  const { roomCount, mode } = configure.isPending ? configure.variables : storedSettings;
  return (
    <Card gap="medium">
      <Row gap="tiny">
        <AppText variant="row" style={styles.label}>
          {t('breakouts.roomCount')}
        </AppText>
        <IconButton
          icon="minus"
          label={t('breakouts.fewerRooms')}
          isDisabled={roomCount <= 1}
          onPress={() => configure.mutate({ roomCount: roomCount - 1, mode })}
        />
        <AppText
          variant="cardTitle"
          role="status"
          aria-live="polite"
          isCentered
          isTabular
          style={styles.count}
        >
          {roomCount}
        </AppText>
        <IconButton
          icon="plus"
          label={t('breakouts.moreRooms')}
          isDisabled={roomCount >= MAX_BREAKOUT_ROOM_COUNT}
          onPress={() => configure.mutate({ roomCount: roomCount + 1, mode })}
        />
      </Row>
      <SegmentedControl
        options={ASSIGNMENT_MODES.map((value) => ({ value, label: t(`breakouts.${value}`) }))}
        value={mode}
        onChange={(value) => configure.mutate({ roomCount, mode: value })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, count: { minWidth: 36 } });
