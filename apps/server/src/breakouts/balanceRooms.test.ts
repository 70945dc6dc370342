import fc from 'fast-check';
import { expect, it } from 'vitest';
import { balanceRooms } from './balanceRooms';

const anyRoomIds = fc.subarray([...'abcde'], { minLength: 1 });
const anyParticipants = fc
  .array(fc.constantFrom(null, ...'abcde'), { maxLength: 100, size: 'max' })
  .map((roomIds) => roomIds.map((breakoutRoomId, id) => ({ id, breakoutRoomId })));

function checkProperty(assertion) {
  fc.assert(fc.property(anyParticipants, anyRoomIds, assertion), { seed: 1 });
}

function listAssignments(participants, roomIds) {
  return balanceRooms(participants, roomIds)
    .flatMap(({ roomId, members }) => members.map(({ id }) => ({ id, breakoutRoomId: roomId })))
    .sort((first, second) => first.id - second.id);
}

it('assigns each participant exactly one room', () => {
  checkProperty((participants, roomIds) => {
    expect(listAssignments(participants, roomIds).map(({ id }) => id)).toEqual([...participants.keys()]);
  });
});

it('keeps room sizes within one of each other', () => {
  checkProperty((participants, roomIds) => {
    const sizes = balanceRooms(participants, roomIds).map(({ members }) => members.length);

    expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
  });
});

it('reassigns nobody when the rooms are balanced', () => {
  checkProperty((participants, roomIds) => {
    const balanced = listAssignments(participants, roomIds);

    expect(listAssignments(balanced, roomIds)).toEqual(balanced);
  });
});
