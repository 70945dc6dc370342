import { object, string, type InferType } from 'yup';
import { createDigitsField, createTextField, flagField, idField } from './fields';
import { emptyPayloadSchema, type EventReducers } from './messages';

export const MEETING_NUMBER_LENGTH = 11;
const MAX_TITLE_LENGTH = 80;
export const MAX_DISPLAY_NAME_LENGTH = 32;
export const MAX_PARTICIPANT_COUNT = 100;
/** A scheduled meeting accepts joins this long before and after `startAt`. */
export const JOIN_WINDOW_MS = 30 * 60_000;

export type MeetingErrorCode =
  | 'meeting_not_found'
  | 'wrong_passcode'
  | 'invitation_revoked'
  | 'meeting_ended'
  | 'meeting_not_open'
  | 'meeting_locked'
  | 'meeting_full'
  | 'meeting_live'
  | 'participant_removed';

/** Validation messages of the form fields. The app translates them. */
export type MeetingFieldErrorCode =
  | 'invalid_meeting_number'
  | 'invalid_display_name'
  | 'invalid_passcode'
  | 'invalid_title'
  | 'invalid_start_time';

export type MeetingStatus = 'scheduled' | 'live' | 'ended';

/** What every participant, admitted or not, may know of a meeting. */
export interface Meeting {
  id: string;
  number: string;
  title: string;
  hostName: string;
  startAt: string;
  startedAt: string | null;
  status: MeetingStatus;
  hasPasscode: boolean;
  waitingRoom: boolean;
  autoRecord: boolean;
  allowPinning: boolean;
  allowOwnLayout: boolean;
  locked: boolean;
  /** Whether a host or co-host is in the meeting. */
  moderatorPresent: boolean;
}

/** A meeting as its host lists it. */
export interface HostedMeeting extends Meeting {
  hostId: string;
  invitationToken: string;
  participantCount: number;
  endedAt: string | null;
  createdAt: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface JoinGrant {
  participantId: string;
  participantToken: string;
  meeting: Meeting;
}

function isSupportedTimestamp(text: string = ''): boolean {
  const year = new Date(text).getUTCFullYear();
  // Date parsing rolls 30 February over into March instead of failing.
  const isCalendarDay = new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10));
  return isCalendarDay && year >= 2000 && year < 2200;
}

export const displayNameField = createTextField(MAX_DISPLAY_NAME_LENGTH, 'invalid_display_name');
export const passcodeField = createDigitsField(4, 10, 'invalid_passcode');
export const meetingNumberField = createDigitsField(
  9,
  MEETING_NUMBER_LENGTH,
  'invalid_meeting_number',
).required('invalid_meeting_number');

export const joinFormSchema = object({
  number: meetingNumberField,
  name: displayNameField,
  passcode: passcodeField,
});

export const resolveRequestSchema = joinFormSchema.shape({
  invitationToken: string().strict().max(64),
  installationId: idField.optional(),
});
export type ResolveRequest = InferType<typeof resolveRequestSchema>;

export const meetingInputSchema = object({
  title: createTextField(MAX_TITLE_LENGTH, 'invalid_title'),
  startAt: string()
    .strict()
    .required('invalid_start_time')
    .datetime({ allowOffset: true, message: 'invalid_start_time' })
    .test('supported-timestamp', 'invalid_start_time', isSupportedTimestamp),
  /** In an update, `undefined` keeps the passcode and `null` removes it. */
  passcode: passcodeField.nullable(),
  waitingRoom: flagField.optional(),
  autoRecord: flagField.optional(),
});
export type MeetingInput = InferType<typeof meetingInputSchema>;

/** The client chooses `id`, so that a request repeated after a timeout creates no second meeting. */
export const newMeetingInputSchema = meetingInputSchema.shape({ id: idField.optional() });
export type NewMeetingInput = InferType<typeof newMeetingInputSchema>;

export const meetingListQuerySchema = object({
  period: string().oneOf(['upcoming', 'past']).default('upcoming'),
  cursor: string().max(128),
});
export type MeetingListQuery = InferType<typeof meetingListQuerySchema>;
export type MeetingPeriod = MeetingListQuery['period'];

export const meetingCommandSchemas = {
  'meeting.join': object({ audioMuted: flagField, videoOn: flagField }),
  'meeting.leave': emptyPayloadSchema,
  'meeting.end': emptyPayloadSchema,
  'meeting.configure': object({
    waitingRoom: flagField.optional(),
    allowPinning: flagField.optional(),
    allowOwnLayout: flagField.optional(),
    locked: flagField.optional(),
  }),
};

export interface MeetingInfoState {
  meeting: Meeting;
}

export interface MeetingEvents {
  'meeting.state': Meeting;
}

export const meetingEventReducers: EventReducers<MeetingInfoState, MeetingEvents> = {
  'meeting.state': (_state, meeting) => ({ meeting }),
};

/** Groups the digits as 3, 4 and 4. */
export function formatMeetingNumber(number: string): string {
  return [number.slice(0, 3), number.slice(3, 7), number.slice(7)].join(' ').trim();
}
