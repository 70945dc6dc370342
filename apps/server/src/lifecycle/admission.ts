import { insertAuditEntry } from '../audit/queries';
import type { ParticipantRecord } from '../participants/queries';
import type { MeetingContext } from '../realtime/context';
import { changeParticipant } from './roster';

export async function admitParticipants(
  context: MeetingContext,
  waiting: ParticipantRecord[],
): Promise<void> {
  const { transaction, meeting, actor, now } = context;
  for (const target of waiting) {
    await changeParticipant(context, target, { state: 'admitted', firstAdmittedAt: now });
    await insertAuditEntry(transaction, { action: 'participant.admitted', meeting, actor, target });
  }
}
