import { randomUUID } from 'node:crypto';
import { hasErrorCode } from '@xinglin/protocol';
import type { HeadlessParticipant } from '../../../dev/simulation/HeadlessParticipant';
import { sendChat } from '../../support/chat';

export interface ActionInput {
  actor: HeadlessParticipant;
  target: HeadlessParticipant;
  /** Selects between the two variants of an action. */
  flag: boolean;
}

type Action = (input: ActionInput) => Promise<unknown>;

function createTargetAction(commandName): Action {
  return ({ actor, target }) => actor.sendCommand(commandName, { participantId: target.id });
}

function selectRoomId({ actor, flag }: ActionInput) {
  return actor.state.breakout?.rooms[Number(flag)].id ?? null;
}

/** The first or last page of the latest file item, or else an item that does not exist. */
function selectPage({ actor, flag }: ActionInput) {
  const item = actor.state.share?.items.findLast((candidate) => candidate.kind === 'file');
  return { itemId: item?.id ?? actor.id, pageIndex: item && flag ? item.pageCount - 1 : 0 };
}

async function sharePhotos({ actor }: ActionInput) {
  const itemId = randomUUID();
  for (const { id: fileId } of actor.state.uploadedFiles) {
    await actor.sendCommand('share.addFile', { itemId, fileId, roomId: actor.self.roomId });
  }
}

async function openBreakouts({ actor }: ActionInput) {
  await actor.sendCommand('breakout.configure', { roomCount: 2, mode: 'automatic' });
  await actor.sendCommand('breakout.open', {});
}

async function requestTakeOver({ actor }: ActionInput) {
  if (actor.state.share && actor.state.share.presenterId !== actor.id && !actor.state.takeOverRequest) {
    await actor.sendCommand('share.requestTakeOver', {});
  }
}

/** Each command with its relative frequency. Any client sends any of them, whether or not it may. */
export const COMMAND_ACTIONS: Record<string, [weight: number, action: Action]> = {
  admit: [
    8,
    ({ actor }) =>
      actor.sendCommand('participant.admit', {
        participantIds: actor.state.participants.map(({ id }) => id),
      }),
  ],
  deny: [1, createTargetAction('participant.deny')],
  remove: [2, createTargetAction('participant.remove')],
  mute: [1, createTargetAction('participant.mute')],
  lowerHand: [1, createTargetAction('participant.lowerHand')],
  raiseHand: [1, ({ actor }) => actor.sendCommand('participant.raiseHand', {})],
  setRole: [
    6,
    ({ actor, target, flag }) =>
      actor.sendCommand('participant.setRole', { participantId: target.id, role: flag ? 'cohost' : 'guest' }),
  ],
  setDevices: [2, ({ actor, flag }) => actor.sendCommand('participant.setDevices', { audioMuted: flag })],
  join: [4, ({ actor, flag }) => actor.sendCommand('meeting.join', { audioMuted: flag, videoOn: flag })],
  leave: [1, ({ actor }) => actor.sendCommand('meeting.leave', {})],
  configure: [2, ({ actor, flag }) => actor.sendCommand('meeting.configure', { waitingRoom: flag })],
  sendPublicChat: [5, ({ actor }) => sendChat(actor, 'BP 150/95')],
  sendPrivateChat: [
    5,
    ({ actor, target }) => sendChat(actor, 'INR 3.1', { recipientId: target === actor ? null : target.id }),
  ],
  react: [3, ({ actor, flag }) => actor.sendCommand('reaction.set', { emoji: flag ? '👍' : '👏' })],
  spotlight: [
    3,
    ({ actor, target, flag }) =>
      actor.sendCommand('spotlight.set', { participantId: target.id, spotlighted: flag }),
  ],
  deployLayout: [
    2,
    ({ actor, target }) => actor.sendCommand('layout.deploy', { order: [target.id, actor.id] }),
  ],
  releaseLayout: [1, ({ actor }) => actor.sendCommand('layout.release', {})],
  openBreakouts: [6, openBreakouts],
  assignRoom: [
    2,
    (input) =>
      input.actor.sendCommand('breakout.assign', {
        participantId: input.target.id,
        roomId: selectRoomId(input),
      }),
  ],
  joinRoom: [8, (input) => input.actor.sendCommand('breakout.join', { roomId: selectRoomId(input) })],
  returnToMainRoom: [1, ({ actor }) => actor.sendCommand('breakout.join', { roomId: null })],
  broadcast: [2, ({ actor }) => actor.sendCommand('breakout.broadcast', { text: 'Five minutes left' })],
  closeBreakouts: [1, ({ actor }) => actor.sendCommand('breakout.close', {})],
  shareScreen: [3, ({ actor }) => actor.sendCommand('share.addScreen', {})],
  sharePhotos: [5, sharePhotos],
  turnPage: [2, (input) => input.actor.sendCommand('share.setPage', selectPage(input))],
  removeItem: [1, (input) => input.actor.sendCommand('share.removeItem', selectPage(input))],
  addStroke: [
    5,
    (input) =>
      input.actor.sendCommand('stroke.add', { ...selectPage(input), id: randomUUID(), points: [[0, 1]] }),
  ],
  undoStroke: [2, (input) => input.actor.sendCommand('stroke.undo', selectPage(input))],
  stopShare: [
    1,
    ({ actor }) => actor.sendCommand('share.stop', { shareId: actor.state.share?.id ?? actor.id }),
  ],
  requestTakeOver: [2, requestTakeOver],
  answerTakeOver: [
    2,
    ({ actor, flag }) =>
      actor.sendCommand('share.answerTakeOver', {
        requesterId: actor.state.takeOverRequest?.requesterId ?? actor.id,
        approved: flag,
      }),
  ],
  startRecording: [2, ({ actor }) => actor.sendCommand('recording.start', {})],
  stopRecording: [
    2,
    ({ actor }) =>
      actor.sendCommand('recording.stop', { recordingId: actor.state.recording?.id ?? actor.id }),
  ],
};

/** A rejection handler. A refusal is expected of a random command; a server failure is not. */
export function ignoreRefusal(error) {
  if (error.name !== 'AppError' || hasErrorCode(error, 'internal_error', 'invalid_request', 'timeout')) {
    throw error;
  }
}
