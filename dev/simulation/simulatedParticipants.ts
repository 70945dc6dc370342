import { HeadlessParticipant, requestJoinGrant } from './HeadlessParticipant';
import { publishPortrait } from './publishPortrait';

const NAMES = ['Dr Zhao Min', 'Dr Wang Lei', '孙怡', 'Dr Liu Fang', '周宁', '吴桐', '郑洁', 'Dr He Jun'];

export interface SimulationOptions {
  serverUrl: string;
  meetingNumber: string;
  participantCount: number;
  /** With the fake media, the preview draws the portraits itself. */
  publishesVideo: boolean;
}

function getSimulatedName(index: number): string {
  const name = NAMES[index % NAMES.length] ?? '';
  return index < NAMES.length ? name : `${name} ${Math.floor(index / NAMES.length) + 1}`;
}

async function startParticipant(options: SimulationOptions, index: number): Promise<() => Promise<void>> {
  const grant = await requestJoinGrant(options.serverUrl, {
    number: options.meetingNumber,
    name: getSimulatedName(index),
  });
  const participant = new HeadlessParticipant(options.serverUrl, grant);
  const videoOn = index % 4 !== 3;
  await participant.connect();
  const stopVideo = options.publishesVideo && videoOn ? await publishPortrait(participant) : undefined;
  await participant.sendCommand('meeting.join', { audioMuted: index > 1, videoOn });
  return async () => {
    await stopVideo?.();
    if (participant.socket.connected) {
      await participant.sendCommand('meeting.leave', {});
    }
  };
}

/** Joins guests through the public API. Returns a function that makes them leave. */
export async function startSimulatedParticipants(options: SimulationOptions): Promise<() => Promise<void>> {
  const stopFunctions: (() => Promise<void>)[] = [];
  for (let index = 0; index < options.participantCount; index += 1) {
    stopFunctions.push(await startParticipant(options, index));
  }
  return async () => {
    await Promise.all(stopFunctions.map((stop) => stop()));
  };
}
