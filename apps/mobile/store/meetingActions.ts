import { createAction } from '@reduxjs/toolkit';
import type { CloseReason } from '@xinglin/protocol';

interface Participation {
  meetingId: string;
  participantId: string;
}

/** Slices with state that belongs to one meeting reset it on these actions. */
export const meetingOpened = createAction<Participation>('meeting/opened');
export const meetingClosed = createAction<Participation & { reason: CloseReason }>('meeting/closed');
