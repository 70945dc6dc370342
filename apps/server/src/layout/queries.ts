import type { LayoutState } from '@xinglin/protocol';
import type { Queryable, Transaction } from '../database/pool';
import { queryRow } from '../database/sql';

export function getLayoutState(database: Queryable, meetingId: string): Promise<LayoutState> {
  return queryRow(
    database,
    `SELECT (SELECT tile_order FROM layouts WHERE meeting_id = $1 AND deployed) AS "deployedOrder",
            coalesce((SELECT participant_ids FROM spotlights WHERE meeting_id = $1), '{}') AS "spotlightIds"`,
    [meetingId],
  );
}

export async function upsertDeployedLayout(
  transaction: Transaction,
  meetingId: string,
  order: string[],
  actorId: string,
): Promise<void> {
  await transaction.query(
    `INSERT INTO layouts (meeting_id, tile_order, deployed, updated_by) VALUES ($1, $2, true, $3)
     ON CONFLICT (meeting_id) DO UPDATE SET tile_order = $2, deployed = true, updated_by = $3, updated_at = now()`,
    [meetingId, order, actorId],
  );
}

export async function markLayoutReleased(
  transaction: Transaction,
  meetingId: string,
  actorId: string,
): Promise<void> {
  await transaction.query(
    'UPDATE layouts SET deployed = false, updated_by = $2, updated_at = now() WHERE meeting_id = $1',
    [meetingId, actorId],
  );
}

export async function upsertSpotlight(
  transaction: Transaction,
  meetingId: string,
  participantIds: string[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO spotlights (meeting_id, participant_ids) VALUES ($1, $2)
     ON CONFLICT (meeting_id) DO UPDATE SET participant_ids = $2`,
    [meetingId, participantIds],
  );
}
