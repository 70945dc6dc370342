import type { ErrorCode } from '@xinglin/protocol';
import type { Message } from './defineMessages';
import { accountErrorMessages, accountMessages } from './messages/account';
import { callMessages } from './messages/call';
import { commonErrorMessages, commonMessages } from './messages/common';
import { connectionMessages, mediaErrorMessages } from './messages/connection';
import { deviceMessages } from './messages/devices';
import { galleryMessages } from './messages/gallery';
import { homeMessages } from './messages/home';
import { invitationMessages } from './messages/invitation';
import { fieldErrorMessages, joinMessages, meetingErrorMessages } from './messages/join';
import { editorMessages, meetingMessages } from './messages/meetings';
import { participantErrorMessages, participantMessages } from './messages/participants';

const errorMessages = {
  ...commonErrorMessages,
  ...accountErrorMessages,
  ...mediaErrorMessages,
  ...meetingErrorMessages,
  ...participantErrorMessages,
} satisfies Record<ErrorCode, Message>;

export const catalog = {
  account: accountMessages,
  call: callMessages,
  common: commonMessages,
  connection: connectionMessages,
  devices: deviceMessages,
  editor: editorMessages,
  errors: errorMessages,
  fieldErrors: fieldErrorMessages,
  gallery: galleryMessages,
  home: homeMessages,
  invitation: invitationMessages,
  join: joinMessages,
  meetings: meetingMessages,
  participants: participantMessages,
};
