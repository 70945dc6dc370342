import { drawQuadrants, generatePhoto, shareFiles } from './files';
import { flushEvents, joinGuests, startLiveMeeting } from './scenarios';

/** Shares photos that are small enough to render at once. Resolves to the item's ID. */
export async function shareSmallPhotos(server, presenter, photoCount = 1) {
  const photo = await generatePhoto({ image: drawQuadrants({ width: 40, height: 30 }) });
  return shareFiles(server, presenter, ...Array(photoCount).fill(photo));
}

/** A meeting in which "Guest 1" presents two photos to the host and to "Guest 2". */
export async function startPresentation(server) {
  const { host, meeting } = await startLiveMeeting(server);
  const [presenter, viewer] = await joinGuests(server, meeting, 2);
  const itemId = await shareSmallPhotos(server, presenter, 2);
  await flushEvents(host, viewer);
  return { host, meeting, presenter, viewer, itemId, shareId: presenter.state.share.id };
}
