import type { Transaction } from '../database/pool';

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

export async function insertAuditEntry(
  transaction: Transaction,
  { action, meeting, actor, target }: AuditEntry,
): Promise<void> {
  const actorUserId = actor?.userId === undefined ? actor?.id : actor.userId;
  await transaction.query(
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
