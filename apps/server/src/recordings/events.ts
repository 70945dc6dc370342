import type { recordingCommandSchemas } from '@xinglin/protocol';
import type { CommandHandlers } from '../realtime/context';
import { startRecording, stopActiveRecording } from './capture';

export const recordingCommands: CommandHandlers<keyof typeof recordingCommandSchemas> = {
  'recording.start': { access: 'moderator', handle: (context) => startRecording(context, context.actor) },
  'recording.stop': {
    access: 'moderator',
    handle: (context, { recordingId }) => stopActiveRecording(context, recordingId),
  },
};
