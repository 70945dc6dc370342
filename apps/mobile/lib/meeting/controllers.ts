import { startBackgroundController } from '../backgrounds/backgroundController';
import { startBreakoutController } from '../breakouts/breakoutController';
import { startChatController } from '../chat/chatController';
import { startConnectionController } from '../connection/connectionController';
import { startDeviceController } from '../devices/deviceController';
import { startSystemCallController } from '../devices/systemCallController';
import { startGalleryController } from '../gallery/galleryController';
import { startParticipantController } from '../participants/participantController';
import { startRecordingController } from '../recordings/recordingController';
import type { AppServices } from '../services';
import { startShareController } from '../share/shareController';
import type { Unsubscribe } from '../ValueStore';
import type { ActiveMeeting } from './ActiveMeeting';

/** A feature's logic that runs for the whole meeting, whatever is on screen. It returns its subscriptions. */
type MeetingController = (meeting: ActiveMeeting, services: AppServices) => Unsubscribe[];

export const MEETING_CONTROLLERS: MeetingController[] = [
  startBackgroundController,
  startBreakoutController,
  startChatController,
  startConnectionController,
  startDeviceController,
  startGalleryController,
  startParticipantController,
  startRecordingController,
  startShareController,
  startSystemCallController,
];
