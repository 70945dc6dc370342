import type { meetingCommandSchemas } from '@xinglin/protocol';
import { endParticipation } from '../lifecycle/departure';
import { joinMeeting } from '../lifecycle/join';
import { changeMeeting, endMeeting } from '../lifecycle/meetingStatus';
import type { CommandHandlers } from '../realtime/context';

export const meetingCommands: CommandHandlers<keyof typeof meetingCommandSchemas> = {
  'meeting.join': { access: 'connected', handle: joinMeeting },
  'meeting.leave': {
    access: 'connected',
    handle: (context) => endParticipation(context, context.actor, 'left'),
  },
  'meeting.configure': { access: 'moderator', handle: changeMeeting },
  'meeting.end': { access: 'host', handle: (context) => endMeeting(context, context.actor) },
};
