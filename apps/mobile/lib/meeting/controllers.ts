import { startConnectionController } from '../connection/connectionController';
import { startDeviceController } from '../devices/deviceController';
import { startGalleryController } from '../gallery/galleryController';
import type { AppServices } from '../services';
import type { Unsubscribe } from '../ValueStore';
import type { ActiveMeeting } from './ActiveMeeting';

/** A feature's logic that runs for the whole meeting, whatever is on screen. It returns its subscriptions. */
type MeetingController = (meeting: ActiveMeeting, services: AppServices) => Unsubscribe[];

export const MEETING_CONTROLLERS: MeetingController[] = [
  startConnectionController,
  startDeviceController,
  startGalleryController,
];
