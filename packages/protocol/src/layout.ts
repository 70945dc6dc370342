import { object } from 'yup';
import { AppError } from './errors';
import { createIdListField, flagField, idField } from './fields';
import { MAX_PARTICIPANT_COUNT, type Meeting } from './meetings';
import { emptyPayloadSchema, type EventReducers } from './messages';
import type { Participant } from './participants';

/** The limit on one viewer's pins, and separately on the spotlight. */
const MAX_FEATURED_TILE_COUNT = 9;

export type LayoutErrorCode = 'pin_limit_exceeded' | 'pinning_not_allowed' | 'spotlight_limit_exceeded';

// The host's devices do not count towards MAX_PARTICIPANT_COUNT, so a gallery can have more tiles.
const tileListField = createIdListField(2 * MAX_PARTICIPANT_COUNT);

export const layoutCommandSchemas = {
  'layout.deploy': object({ order: tileListField }),
  'layout.release': emptyPayloadSchema,
  /** Changes one entry, so that two moderators acting at once do not overwrite each other. */
  'spotlight.set': object({ participantId: idField, spotlighted: flagField }),
  'spotlight.clear': emptyPayloadSchema,
  /** Checks the pins that the device is about to store. The server neither keeps nor announces them. */
  'pin.set': object({ participantIds: tileListField }),
};

export interface LayoutState {
  /** `null` while no layout is deployed. */
  deployedOrder: string[] | null;
  spotlightIds: string[];
}

export const EMPTY_LAYOUT_STATE: LayoutState = { deployedOrder: null, spotlightIds: [] };

export interface LayoutEvents {
  'layout.deploy': { order: string[] };
  'layout.release': object;
  'spotlight.set': { participantIds: string[] };
}

export const layoutEventReducers: EventReducers<LayoutState, LayoutEvents> = {
  'layout.deploy': (_state, { order }) => ({ deployedOrder: order }),
  'layout.release': () => ({ deployedOrder: null }),
  'spotlight.set': (_state, { participantIds }) => ({ spotlightIds: participantIds }),
};

export function isPinningAllowed(
  meeting: Pick<Meeting, 'allowPinning'>,
  participant: Pick<Participant, 'canPin'>,
): boolean {
  return meeting.allowPinning || participant.canPin;
}

export function assertFeaturedTileCount(participantIds: string[], errorCode: LayoutErrorCode): void {
  if (participantIds.length > MAX_FEATURED_TILE_COUNT) {
    throw new AppError(
      errorCode,
      `participantIds has ${participantIds.length} entries; the maximum is ${MAX_FEATURED_TILE_COUNT}`,
      { maxCount: MAX_FEATURED_TILE_COUNT },
    );
  }
}
