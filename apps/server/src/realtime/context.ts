import type { CommandName, CommandPayloads, FeatureState } from '@xinglin/protocol';
import type { Transaction } from '../database/pool';
import type { MeetingRecord } from '../meetings/queries';
import type { ParticipantRecord } from '../participants/queries';
import type { AccessLevel } from './access';

/** A transaction that holds the lock of one meeting. */
export interface MeetingContext {
  transaction: Transaction;
  /** The locked row. `changeMeeting` updates this object in place. */
  meeting: MeetingRecord;
  /** The database's time when the lock was acquired. */
  now: Date;
  features: MeetingHooks[];
  /** These participants are sent a new snapshot as the transaction's last event. */
  snapshotRecipientIds: Set<string>;
  actor?: ParticipantRecord;
}

export interface CommandContext extends MeetingContext {
  actor: ParticipantRecord;
}

export type CommandHandlers<Names extends CommandName = CommandName> = {
  [Name in Names]: {
    access: AccessLevel;
    handle: (context: CommandContext, payload: CommandPayloads[Name]) => Promise<void>;
  };
};

/** How a feature takes part in operations that span features. Every hook runs under the meeting's lock. */
export interface MeetingHooks {
  /** The feature's part of an admitted viewer's snapshot. */
  readState?: (context: MeetingContext, viewer: ParticipantRecord) => Promise<Partial<FeatureState>>;
  /** The feature's part of every snapshot, those of Pre-join and the waiting room included. */
  readPublicState?: (context: MeetingContext) => Promise<Partial<FeatureState>>;
  /** After an admission, a room move, or a return from a timeout. */
  onRoomEntered?: (context: MeetingContext, participant: ParticipantRecord) => Promise<void>;
  /** After a room move, when `participant.state` is still `admitted`, or after any departure. */
  onRoomLeft?: (
    context: MeetingContext,
    participant: ParticipantRecord,
    roomId: string | null,
  ) => Promise<void>;
  onParticipantChanged?: (
    context: MeetingContext,
    previous: ParticipantRecord,
    current: ParticipantRecord,
  ) => Promise<void>;
  /** After a room's share starts or stops, or its item, page, settled viewport or strokes change. */
  onShareChanged?: (context: MeetingContext, roomId: string | null) => Promise<void>;
  onMeetingEnded?: (context: MeetingContext) => Promise<void>;
}
