import { isModerator } from '@xinglin/protocol';
import type { Feature, Services } from '../feature';
import { defineJob } from '../jobs/job';
import { startAutoRecording, stopActiveRecording } from './capture';
import { closeDisconnectedTracks, deleteRecordingFiles, deleteRecordingSources } from './cleanup';
import { logPresenceChange, logShareChange } from './eventLog';
import { recordingCommands } from './events';
import { failRecording, monitorRecording } from './monitor';
import { processRecording } from './processing';
import { createRecordingRouter } from './routes';
import { readRecordingState } from './state';

export function createRecordingsFeature(services: Services): Feature {
  return {
    router: createRecordingRouter(services),
    commands: recordingCommands,
    readPublicState: async (context) => ({ recording: (await readRecordingState(context)).recording }),
    readState: async (context, viewer) => (isModerator(viewer) ? readRecordingState(context) : {}),
    onRoomEntered: startAutoRecording,
    onParticipantChanged: logPresenceChange,
    onShareChanged: logShareChange,
    onMeetingEnded: stopActiveRecording,
    jobs: {
      ...defineJob('monitor_recording', (payload) => monitorRecording(services, payload)),
      ...defineJob('fail_recording', (payload) => failRecording(services, payload)),
      ...defineJob('close_recording_tracks', (payload) => closeDisconnectedTracks(services, payload)),
      ...defineJob('delete_recording_sources', (payload) => deleteRecordingSources(services, payload)),
      ...defineJob('delete_recording_files', (payload) => deleteRecordingFiles(services, payload)),
    },
    jobPool: {
      concurrency: 1,
      jobs: defineJob('process_recording', (payload, { abortSignal }) =>
        processRecording(services, payload, abortSignal),
      ),
    },
  };
}
