import type { participantCommandSchemas } from '@xinglin/protocol';
import type { CommandHandlers } from '../realtime/context';
import {
  admitWaitingParticipants,
  allowPinning,
  denyParticipant,
  lowerHand,
  muteParticipant,
  muteRoom,
  raiseHand,
  removeParticipant,
  setDevices,
  setRole,
} from './service';

export const participantCommands: CommandHandlers<keyof typeof participantCommandSchemas> = {
  'participant.setDevices': { access: 'connected', handle: setDevices },
  'participant.raiseHand': { access: 'admitted', handle: raiseHand },
  'participant.lowerHand': { access: 'admitted', handle: lowerHand },
  'participant.admit': { access: 'moderator', handle: admitWaitingParticipants },
  'participant.deny': { access: 'moderator', handle: denyParticipant },
  'participant.remove': { access: 'moderator', handle: removeParticipant },
  'participant.setRole': { access: 'moderator', handle: setRole },
  'participant.allowPinning': { access: 'moderator', handle: allowPinning },
  'participant.mute': { access: 'moderator', handle: muteParticipant },
  'participant.muteAll': { access: 'moderator', handle: muteRoom },
};
