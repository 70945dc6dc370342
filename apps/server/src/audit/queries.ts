import type { Database, Transaction } from '../database/pool';
import { queryRows } from '../database/sql';

export type AuditAction =
  | 'account.created'
  | 'account.signed_in'
  | 'account.signed_out'
  | 'account.disabled'
  | 'account.enabled'
  | 'account.password_link_issued'
  | 'account.password_set'
  | 'participant.joined'
  | 'participant.left'
  | 'participant.admitted'
  | 'participant.denied'
  | 'participant.removed'
  | 'participant.promoted'
  | 'participant.demoted'
  | 'file.shared'
  | 'file.viewed'
  | 'recording.started'
  | 'recording.opened'
  | 'recording.deleted'
  | 'meeting.ended'
  | 'meeting.deleted';

/** Entries hold IDs and people's names, never clinical content such as a title, file name or message. */
export interface AuditEntry {
  action: AuditAction;
  meeting?: { id: string; number: string };
  /** A user, or a participant with its `userId`. Absent when the server or an administrator acts. */
  actor?: { id: string; displayName: string; userId?: string | null };
  target?: { id: string; displayName?: string };
}

/** Both dates are YYYY-MM-DD in `timeZone`, and inclusive. */
export interface AuditPeriod {
  firstDate: string | undefined;
  lastDate: string | undefined;
  timeZone: string;
}

export interface AuditRow {
  id: string;
  localTime: string;
  action: AuditAction;
  actorId: string | null;
  actorName: string | null;
  actorEmail: string | null;
  targetId: string | null;
  targetName: string | null;
  targetEmail: string | null;
  meetingId: string | null;
  meetingNumber: string | null;
}

export async function insertAuditEntry(
  transaction: Transaction,
  { action, meeting, actor, target }: AuditEntry,
): Promise<void> {
  const actorUserId = actor?.userId === undefined ? actor?.id : actor.userId;
  await queryRows(
    transaction,
    `INSERT INTO audit_entries
       (action, meeting_id, meeting_number, actor_id, actor_user_id, actor_name, target_id, target_name)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      action,
      meeting?.id,
      meeting?.number,
      actor?.id,
      actorUserId,
      actor?.displayName,
      target?.id,
      target?.displayName,
    ],
  );
}

export function listAuditRows(
  database: Database,
  { firstDate, lastDate, timeZone }: AuditPeriod,
  previousId: string,
  limit: number,
): Promise<AuditRow[]> {
  return queryRows(
    database,
    `SELECT entry.id, to_char(occurred_at AT TIME ZONE $1, 'YYYY-MM-DD HH24:MI:SS') AS "localTime", action,
       actor_id AS "actorId", actor_name AS "actorName", actor.email AS "actorEmail",
       target_id AS "targetId", target_name AS "targetName", target.email AS "targetEmail",
       meeting_id AS "meetingId", meeting_number AS "meetingNumber"
     FROM audit_entries AS entry
     LEFT JOIN users AS actor ON actor.id = actor_user_id
     LEFT JOIN users AS target ON target.id = target_id
     WHERE (occurred_at AT TIME ZONE $1)::date <@ daterange($2, $3, '[]') AND entry.id > $4
     ORDER BY entry.id LIMIT $5`,
    [timeZone, firstDate, lastDate, previousId, limit],
  );
}
