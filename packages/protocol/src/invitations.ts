import type { EventReducers } from './messages';
import { normalizeDigits } from './text';

export interface Invitation {
  number: string;
  passcode?: string;
  invitationToken?: string;
}

export interface InvitationState {
  /** Stands in for the passcode in an invitation link. `null` until the participant is admitted. */
  invitationToken: string | null;
}

export const EMPTY_INVITATION_STATE: InvitationState = { invitationToken: null };

export interface InvitationEvents {
  'invitation.state': InvitationState;
}

export const invitationEventReducers: EventReducers<InvitationState, InvitationEvents> = {
  'invitation.state': (_state, invitation) => invitation,
};

const LINK_PATTERN = /join\/(\d{9,11})(?!\d)(?:[^\s#]*#([\w-]{16,64}))?/;
const NUMBER_SOURCE = String.raw`(\d(?:[ \t\p{Dash}]{0,3}\d){8,10})(?!\d)`;
const LABELLED_NUMBER_PATTERN = new RegExp(
  String.raw`(?:meeting (?:number|no\.?|id)|会议(?:号码?|\s?ID))[:\s]*${NUMBER_SOURCE}`,
  'iu',
);
const PASSCODE_PATTERN = /(?:passcode|password|密码)[:\s]*(\d{4,10})(?!\d)/i;

/** The token is in the fragment, which browsers do not send, so it reaches no access log. */
export function buildInvitationUrl(serverUrl: string, number: string, invitationToken: string): string {
  return `${serverUrl}/join/${number}#${invitationToken}`;
}

/**
 * Reads an invitation link, or a whole pasted invitation. An unlabelled number is not accepted,
 * because a mainland mobile number also has 11 digits.
 */
export function parseInvitation(text: string): Invitation | null {
  const normalized = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const link = LINK_PATTERN.exec(normalized);
  const number = link?.[1] ?? LABELLED_NUMBER_PATTERN.exec(normalized)?.[1];
  if (!number) {
    return null;
  }
  return {
    number: normalizeDigits(number),
    passcode: PASSCODE_PATTERN.exec(normalized)?.[1],
    invitationToken: link?.[2],
  };
}
