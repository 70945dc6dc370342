import { meetingInputSchema, passcodeField, type HostedMeeting, type MeetingInput } from '@xinglin/protocol';
import { boolean, object, string, type InferType } from 'yup';
import { MINUTE_MS } from '../time';

const DEFAULT_START_STEP_MS = 15 * MINUTE_MS;
// The default start time may pass while the form is being filled in.
const PAST_START_TOLERANCE_MS = 15 * MINUTE_MS;

export const PASSCODE_ACTIONS = ['keep', 'replace', 'remove'] as const;

/** `meeting` is the meeting being edited. */
export interface MeetingFormContext {
  meeting?: HostedMeeting;
}

export const meetingFormSchema = meetingInputSchema.pick(['title']).concat(
  object({
    startAt: string()
      .required()
      .test('not-past', 'past_start_time', (startAt, { options }) => {
        const { meeting } = options.context as MeetingFormContext;
        return startAt === meeting?.startAt || Date.parse(startAt) > Date.now() - PAST_START_TOLERANCE_MS;
      }),
    passcodeAction: string().required().oneOf(PASSCODE_ACTIONS),
    passcode: passcodeField.when(
      ['passcodeAction', '$meeting.hasPasscode'],
      ([action, hasPasscode], field) => {
        if (action !== 'replace') {
          return string().strip();
        }
        return hasPasscode ? field.required('invalid_passcode') : field;
      },
    ),
    waitingRoom: boolean().required(),
    autoRecord: boolean().required(),
  }),
);
export type MeetingFormValues = InferType<typeof meetingFormSchema>;

export function buildDefaultValues(meeting: HostedMeeting | undefined): MeetingFormValues {
  const nextStepMs = Math.ceil(Date.now() / DEFAULT_START_STEP_MS) * DEFAULT_START_STEP_MS;
  return {
    title: meeting?.title ?? '',
    startAt: meeting?.startAt ?? new Date(nextStepMs).toISOString(),
    passcodeAction: meeting?.hasPasscode ? 'keep' : 'replace',
    passcode: '',
    waitingRoom: meeting?.waitingRoom ?? true,
    autoRecord: meeting?.autoRecord ?? false,
  };
}

/** An unchanged `waitingRoom` is left out, because a moderator may have changed it since `meeting` was loaded. */
export function toMeetingInput(
  { passcodeAction, passcode, waitingRoom, ...values }: MeetingFormValues,
  meeting: HostedMeeting | undefined,
): MeetingInput {
  return {
    ...values,
    passcode: passcodeAction === 'remove' ? null : passcode,
    waitingRoom: waitingRoom === meeting?.waitingRoom ? undefined : waitingRoom,
  };
}
