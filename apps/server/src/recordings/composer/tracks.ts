import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { MEDIA_SOURCES } from '@xinglin/protocol';
import { splitIntoClips, type Clip, type Frame, type Track } from './clips';
import { readMjrPackets } from './mjr';
import { runProgram, type Workspace } from './programs';
import { isVp8KeyframeStart, parseRtpPacket, readRotation } from './rtp';

// The publisher's `filename`, then the media type and m-line index that Janus appends.
const TRACK_FILE_PATTERN = /^([\da-f-]{36})_[\da-f-]{36}-(?:audio|video)-(\d)\.mjr$/;
const AUDIO_TICKS_PER_MS = 48;
const VIDEO_TICKS_PER_MS = 90;

export async function listTracks(trackDirectory: string): Promise<Track[]> {
  return (await readdir(trackDirectory)).flatMap((fileName) => {
    const [, participantId, mediaIndex] = TRACK_FILE_PATTERN.exec(fileName) ?? [];
    const source = MEDIA_SOURCES[Number(mediaIndex)];
    return participantId && source ? [{ participantId, source, fileName }] : [];
  });
}

/** Reads what janus-pp-rec discards: each frame's arrival time and rotation. */
async function readFrames(filePath: string, isAudio: boolean, startedAt: Date): Promise<Frame[]> {
  const ticksPerMs = isAudio ? AUDIO_TICKS_PER_MS : VIDEO_TICKS_PER_MS;
  const frames: Frame[] = [];
  let latest: { timestamp: number; sequenceNumber: number; frame: Frame } | undefined;
  let earliestTrackMs = 0;
  for await (const { arrivalMs, orientationExtensionId, bytes } of readMjrPackets(filePath)) {
    const packet = parseRtpPacket(bytes);
    if (!packet) {
      continue;
    }
    const { timestamp, sequenceNumber } = packet;
    // `| 0` takes the signed difference of two 32-bit timestamps, which wrap around.
    const elapsedTicks = latest ? (timestamp - latest.timestamp) | 0 : 0;
    const trackMs = (latest?.frame.trackMs ?? 0) + elapsedTicks / ticksPerMs;
    earliestTrackMs = Math.min(earliestTrackMs, trackMs);
    if (elapsedTicks < 0) {
      continue;
    }
    let frame = latest?.frame;
    if (!frame || elapsedTicks > 0) {
      frame = {
        arrivalMs: arrivalMs - startedAt.getTime(),
        trackMs,
        isKeyframe: isAudio,
        followsLoss: sequenceNumber !== ((latest?.sequenceNumber ?? 0) + 1) % 2 ** 16,
        // A sender may omit the extension until the rotation changes.
        rotation: frame?.rotation ?? 0,
      };
      frames.push(frame);
    }
    frame.isKeyframe ||= isVp8KeyframeStart(packet);
    frame.rotation = readRotation(packet, orientationExtensionId) ?? frame.rotation;
    latest = { timestamp, sequenceNumber, frame };
  }
  // janus-pp-rec counts from the earliest timestamp, which a retransmitted packet may have.
  return frames.map((frame) => ({ ...frame, trackMs: Math.round(frame.trackMs - earliestTrackMs) }));
}

export async function readClips(trackDirectory: string, tracks: Track[], startedAt: Date): Promise<Clip[]> {
  const clipsByTrack: Clip[][] = [];
  for (const track of tracks) {
    const filePath = path.join(trackDirectory, track.fileName);
    clipsByTrack.push(
      splitIntoClips(track, await readFrames(filePath, track.source === 'microphone', startedAt)),
    );
  }
  return clipsByTrack.flat().sort((first, second) => first.startMs - second.startMs);
}

/** Matroska keeps the timestamps of audio with silence gaps, which Ogg would shift. */
export function getConvertedFileName({ fileName, source }: Track): string {
  return `${fileName}.${source === 'microphone' ? 'mka' : 'webm'}`;
}

export function convertTrack(workspace: Workspace, trackDirectory: string, track: Track): Promise<void> {
  const inputPath = path.join(trackDirectory, track.fileName);
  return runProgram(workspace, 'janus-pp-rec', ['--debug-level=2', inputPath, getConvertedFileName(track)]);
}
