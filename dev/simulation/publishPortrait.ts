import sharp from 'sharp';
import type { HeadlessParticipant } from './HeadlessParticipant';
import { drawPortrait } from './portrait';
import { SimulatedPublisher } from './SimulatedPublisher';

const FRAME_INTERVAL_MS = 200;
const WEBP_HEADER_BYTES = 20;

/** A lossy WebP image without alpha is one VP8 keyframe behind a fixed-size header. */
async function encodeKeyframe(name: string): Promise<Buffer> {
  const webp = await sharp(Buffer.from(drawPortrait(name)))
    .removeAlpha()
    .webp({ quality: 85 })
    .toBuffer();
  return webp.subarray(WEBP_HEADER_BYTES);
}

/** Sends the participant's portrait as their camera through Janus. Returns a function that stops it. */
export async function publishPortrait(participant: HeadlessParticipant): Promise<() => Promise<void>> {
  const keyframe = await encodeKeyframe(participant.self.displayName);
  const publisher = new SimulatedPublisher(participant);
  await publisher.openSession(1);
  const timer = setInterval(() => publisher.sendVideoFrame([keyframe], performance.now()), FRAME_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await publisher.close();
  };
}
