import type { ErrorCode } from '@xinglin/protocol';
import type { Message } from './defineMessages';
import { accountErrorMessages, accountMessages } from './messages/account';
import { backgroundMessages } from './messages/backgrounds';
import { breakoutErrorMessages, breakoutMessages } from './messages/breakouts';
import { callMessages } from './messages/call';
import { chatErrorMessages, chatMessages } from './messages/chat';
import { commonErrorMessages, commonMessages } from './messages/common';
import { connectionMessages, mediaErrorMessages } from './messages/connection';
import { deviceMessages } from './messages/devices';
import { fileErrorMessages, fileMessages } from './messages/files';
import { galleryMessages } from './messages/gallery';
import { homeMessages } from './messages/home';
import { hostControlMessages } from './messages/hostControls';
import { invitationMessages } from './messages/invitation';
import { fieldErrorMessages, joinMessages, meetingErrorMessages } from './messages/join';
import { layoutErrorMessages, layoutMessages } from './messages/layout';
import { editorMessages, meetingMessages } from './messages/meetings';
import { participantErrorMessages, participantMessages } from './messages/participants';
import { reactionMessages } from './messages/reactions';
import { recordingErrorMessages, recordingMessages } from './messages/recordings';
import { shareErrorMessages, shareMessages } from './messages/share';

const errorMessages = {
  ...accountErrorMessages,
  ...breakoutErrorMessages,
  ...chatErrorMessages,
  ...commonErrorMessages,
  ...fileErrorMessages,
  ...layoutErrorMessages,
  ...mediaErrorMessages,
  ...meetingErrorMessages,
  ...participantErrorMessages,
  ...recordingErrorMessages,
  ...shareErrorMessages,
} satisfies Record<ErrorCode, Message>;

export const catalog = {
  account: accountMessages,
  backgrounds: backgroundMessages,
  breakouts: breakoutMessages,
  call: callMessages,
  chat: chatMessages,
  common: commonMessages,
  connection: connectionMessages,
  devices: deviceMessages,
  editor: editorMessages,
  errors: errorMessages,
  fieldErrors: fieldErrorMessages,
  files: fileMessages,
  gallery: galleryMessages,
  home: homeMessages,
  hostControls: hostControlMessages,
  invitation: invitationMessages,
  join: joinMessages,
  layout: layoutMessages,
  meetings: meetingMessages,
  participants: participantMessages,
  reactions: reactionMessages,
  recordings: recordingMessages,
  share: shareMessages,
};
