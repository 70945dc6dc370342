import { randomUUID } from 'node:crypto';
import { FULL_PAGE_VIEWPORT, type CommandName } from '@xinglin/protocol';
import type { HeadlessParticipant } from '../../dev/simulation/HeadlessParticipant';
import { openBreakoutRooms } from '../support/breakouts';
import { generatePhoto, shareFiles, uploadFile } from '../support/files';
import { joinAsGuest } from '../support/scenarios';
import type { TestServer } from '../support/TestServer';

/** A live meeting with its waiting room on. */
interface Scenario {
  server: TestServer;
  host: HeadlessParticipant;
  /** An admitted guest who is not the sender. Commands act on this participant and on their share. */
  target: HeadlessParticipant;
  /** The sender if they are admitted to this meeting, and otherwise `target`. */
  uploader: HeadlessParticipant;
}

type PayloadBuilder = (scenario: Scenario) => object | Promise<object>;

const MODERATORS = ['co-host', 'host'];
const ADMITTED = ['guest', ...MODERATORS];
export const CONNECTED = ['waiting participant', ...ADMITTED];
/** `target` is the presenter, so no sender is. */
const PRESENTER_ONLY = [];

const buildTarget =
  (fields = {}): PayloadBuilder =>
  ({ target }) => ({ participantId: target.id, ...fields });

async function addWaitingGuest({ server, host }: Scenario) {
  return (await joinAsGuest(server, host.state.meeting)).id;
}

async function createDraftRoom({ host }: Scenario) {
  await host.sendCommand('breakout.configure', { roomCount: 1, mode: 'manual' });
  return host.state.breakout.rooms[0].id;
}

async function openRoom({ host, target }: Scenario) {
  const [roomId] = await openBreakoutRooms(host, [[target]]);
  return roomId;
}

async function shareScreen({ target }: Scenario) {
  await target.sendCommand('share.addScreen', {});
  return target.state.share;
}

const buildScreenItem: PayloadBuilder = async (scenario) => ({
  itemId: (await shareScreen(scenario)).activeItemId,
});

const buildPage =
  (fields = {}): PayloadBuilder =>
  async ({ server, target }) => ({
    itemId: await shareFiles(server, target, await generatePhoto()),
    pageIndex: 0,
    ...fields,
  });

const buildAfter =
  (prepare, payload = {}): PayloadBuilder =>
  async (scenario) => {
    await prepare(scenario);
    return payload;
  };

async function buildUploadedFile({ server, uploader }: Scenario) {
  return {
    itemId: randomUUID(),
    roomId: null,
    fileId: await uploadFile(server, uploader, await generatePhoto()),
  };
}

async function buildTakeOverAnswer(scenario: Scenario) {
  await shareScreen(scenario);
  await scenario.host.sendCommand('share.requestTakeOver', {});
  return { requesterId: scenario.host.id, approved: true };
}

async function buildRecording({ host }: Scenario) {
  await host.sendCommand('recording.start', {});
  return { recordingId: host.state.recording.id };
}

/** For each command: who may send it, and a builder that prepares the meeting and returns a valid payload. */
export const COMMAND_TABLE: Record<CommandName, [allowedSenders: string[], buildPayload: PayloadBuilder]> = {
  'meeting.join': [CONNECTED, () => ({ audioMuted: true, videoOn: false })],
  'meeting.leave': [CONNECTED, () => ({})],
  'meeting.configure': [MODERATORS, () => ({ locked: true })],
  'meeting.end': [['host'], () => ({})],

  'participant.setDevices': [CONNECTED, () => ({ audioMuted: true })],
  'participant.raiseHand': [ADMITTED, () => ({})],
  'participant.lowerHand': [MODERATORS, buildTarget()],
  'participant.admit': [
    MODERATORS,
    async (scenario) => ({ participantIds: [await addWaitingGuest(scenario)] }),
  ],
  'participant.deny': [MODERATORS, async (scenario) => ({ participantId: await addWaitingGuest(scenario) })],
  'participant.remove': [MODERATORS, buildTarget()],
  'participant.setRole': [MODERATORS, buildTarget({ role: 'cohost' })],
  'participant.allowPinning': [MODERATORS, buildTarget({ canPin: true })],
  'participant.mute': [MODERATORS, buildTarget()],
  'participant.muteAll': [MODERATORS, () => ({})],

  'chat.send': [ADMITTED, () => ({ id: randomUUID(), roomId: null, recipientId: null, text: 'Hello' })],
  'reaction.set': [ADMITTED, () => ({ emoji: '👍' })],

  'pin.set': [
    ADMITTED,
    async ({ host, target }) => {
      await host.sendCommand('meeting.configure', { allowPinning: true });
      return { participantIds: [target.id] };
    },
  ],
  'layout.deploy': [MODERATORS, ({ target }) => ({ order: [target.id] })],
  'layout.release': [
    MODERATORS,
    buildAfter(({ host }) => host.sendCommand('layout.deploy', { order: [host.id] })),
  ],
  'spotlight.set': [MODERATORS, buildTarget({ spotlighted: true })],
  'spotlight.clear': [MODERATORS, () => ({})],

  'breakout.configure': [MODERATORS, () => ({ roomCount: 2, mode: 'automatic' })],
  'breakout.assign': [
    MODERATORS,
    async (scenario) => ({ participantId: scenario.target.id, roomId: await createDraftRoom(scenario) }),
  ],
  'breakout.open': [MODERATORS, buildAfter(createDraftRoom)],
  // The room is not the sender's own.
  'breakout.join': [MODERATORS, async (scenario) => ({ roomId: await openRoom(scenario) })],
  'breakout.broadcast': [MODERATORS, buildAfter(openRoom, { text: 'Five minutes left' })],
  'breakout.close': [MODERATORS, buildAfter(openRoom)],

  'recording.start': [MODERATORS, () => ({})],
  'recording.stop': [MODERATORS, buildRecording],

  'share.addScreen': [ADMITTED, () => ({})],
  'share.addFile': [ADMITTED, buildUploadedFile],
  'share.activate': [PRESENTER_ONLY, buildScreenItem],
  'share.removeItem': [PRESENTER_ONLY, buildScreenItem],
  'share.setPage': [PRESENTER_ONLY, buildPage()],
  'share.setViewport': [PRESENTER_ONLY, buildPage({ viewport: FULL_PAGE_VIEWPORT })],
  'share.stop': [MODERATORS, async (scenario) => ({ shareId: (await shareScreen(scenario)).id })],
  'share.requestTakeOver': [ADMITTED, buildAfter(shareScreen)],
  'share.cancelTakeOver': [ADMITTED, buildAfter(shareScreen)],
  'share.answerTakeOver': [MODERATORS, buildTakeOverAnswer],
  'stroke.add': [ADMITTED, (scenario) => buildPage({ id: randomUUID(), points: [[0.5, 0.5]] })(scenario)],
  'stroke.undo': [ADMITTED, buildPage()],
  'stroke.clear': [MODERATORS, buildPage()],
};
