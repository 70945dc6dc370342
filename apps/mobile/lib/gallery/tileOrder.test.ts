import fc from 'fast-check';
import { buildMeeting, buildMeetingState, buildParticipant } from '../../../../test/support/builders';
import { promoteSpeaker } from './promoteSpeaker';
import { moveTile, selectBaseOrder, selectStageIds, selectTileOrder } from './tileOrder';

// Each letter is a participant's ID, and a string is a list of them.
const EVERYONE = 'abcdefg';

function buildInputs({
  selfId = 'a',
  role = 'guest',
  inOtherRoom = '',
  spotlight = '',
  deployed = null,
  pins = '',
  own = '',
  ...settings
}) {
  const state = buildMeetingState({
    selfId,
    meeting: buildMeeting({ allowPinning: true, allowOwnLayout: true, ...settings }),
    participants: [...EVERYONE].map((id) =>
      buildParticipant({ id, role, roomId: inOtherRoom.includes(id) ? 'room-1' : null }),
    ),
    spotlightIds: [...spotlight],
    deployedOrder: deployed === null ? null : [...deployed],
  });
  return [state, { pinnedIds: [...pins], ownOrder: [...own], defaultOrder: [] }] as const;
}

const getOrder = (fields) => selectTileOrder(...buildInputs(fields)).join('');

/** The order after every swap that the speakers cause. */
function getOrderAfterSpeech({ speakers, earlierSpeakers = '', firstVisibleIndex = 0, ...fields }) {
  const [state, layout] = buildInputs(fields);
  const speech = { speakerIds: [...speakers], recentSpeakerIds: [...speakers, ...earlierSpeakers] };
  const promote = () => promoteSpeaker(state, layout, speech, { firstVisibleIndex, pageSize: 4 });
  for (let swapCount = 0; swapCount < speakers.length; swapCount += 1) {
    Object.assign(layout, { defaultOrder: promote() ?? layout.defaultOrder });
  }
  expect(promote()).toBeNull();
  return selectTileOrder(state, layout).join('');
}

const anyIds = (ids) => fc.shuffledSubarray([...ids]).map((list) => list.join(''));
const anyFields = fc.record({
  inOtherRoom: anyIds('fg'),
  spotlight: anyIds('bfz'),
  deployed: fc.option(anyIds(`${EVERYONE}z`), { freq: 2 }),
  pins: anyIds('aez'),
  own: anyIds(`${EVERYONE}z`),
  allowPinning: fc.boolean(),
  allowOwnLayout: fc.boolean(),
});

describe('selectTileOrder', () => {
  it.each([
    ['is join order with the viewer second', { selfId: 'g' }, 'agbcdef'],
    ['puts participants missing from the deployed order at the end', { deployed: 'gc' }, 'gcabdef'],
    ['puts the spotlight before the deployed order', { spotlight: 'e', deployed: 'gfedcba' }, 'egfdcba'],
    ['puts the deployed order before pins', { deployed: 'gfedcba', pins: 'b' }, 'gfedcba'],
    ['puts pins before the own order', { pins: 'b', own: 'gfedcba' }, 'bgfedca'],
    ['ignores pins while pinning is not allowed', { pins: 'g', allowPinning: false }, 'bacdefg'],
    ["ignores a guest's own order while it is not allowed", { own: 'gf', allowOwnLayout: false }, 'bacdefg'],
    [
      "always applies a moderator's own order",
      { own: 'gf', allowOwnLayout: false, role: 'cohost' },
      'gfbacde',
    ],
  ])('%s', (_description, fields, expectedOrder) => {
    expect(getOrder(fields)).toBe(expectedOrder);
  });

  it("holds everyone in the viewer's room exactly once", () => {
    const property = fc.property(anyFields, (fields) => {
      const expectedIds = [...EVERYONE].filter((id) => !fields.inOtherRoom.includes(id));

      expect([...getOrder(fields)].sort()).toEqual(expectedIds);
    });
    fc.assert(property, { seed: 1 });
  });

  it('is the same for every viewer without pins while a layout is deployed', () => {
    const property = fc.property(anyFields, anyIds(EVERYONE), (fields, deployed) => {
      const shared = { ...fields, deployed, pins: '' };

      expect(getOrder({ ...shared, selfId: 'e', own: '' })).toBe(getOrder(shared));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('promoteSpeaker', () => {
  it.each([
    ['leaves a speaker on the first page in position', { speakers: 'c' }, 'bacdefg'],
    ['swaps a speaker with the last tile of the first page', { speakers: 'f' }, 'bacfedg'],
    ['replaces the tile that has been silent longest', { speakers: 'f', earlierSpeakers: 'dbc' }, 'bafdecg'],
    ["keeps the viewer's tile and those of other speakers", { speakers: 'bcdf' }, 'bacdefg'],
    ['keeps pinned tiles', { speakers: 'f', pins: 'bcd' }, 'bcdaefg'],
    ['leaves a deployed order unchanged', { speakers: 'f', deployed: 'ab' }, 'abcdefg'],
    ['leaves a speaker on the page being viewed', { speakers: 'f', firstVisibleIndex: 4 }, 'bacdefg'],
  ])('%s', (_description, fields, expectedOrder) => {
    expect(getOrderAfterSpeech(fields)).toBe(expectedOrder);
  });

  it('never moves a tile within the first page', () => {
    const property = fc.property(anyFields, anyIds('bcdefg'), (fields, speakers) => {
      const pageBefore = getOrder(fields).slice(0, 4);

      const pageAfter = [...getOrderAfterSpeech({ ...fields, speakers }).slice(0, 4)];

      expect(pageAfter.filter((id, index) => pageBefore.includes(id) && pageBefore[index] !== id)).toEqual(
        [],
      );
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('selectStageIds', () => {
  it.each([
    ['the spotlight before pins', { spotlight: 'cd', pins: 'e' }, 'cd'],
    ['pins before the active speaker', { pins: 'e' }, 'e'],
    ['the active speaker when the spotlight is in another room', { spotlight: 'c', inOtherRoom: 'c' }, 'g'],
    ['the previous speaker when the latest has left the room', { inOtherRoom: 'g' }, 'f'],
  ])('shows %s', (_description, fields, expectedIds) => {
    expect(selectStageIds(...buildInputs(fields), ['g', 'f']).join('')).toBe(expectedIds);
  });
});

it('keeps pins and the spotlight out of the order to deploy', () => {
  expect(selectBaseOrder(...buildInputs({ spotlight: 'g', pins: 'f', own: 'c' })).join('')).toBe('cbadefg');
});

it.each([
  ['c', 0, 'cabd'],
  ['a', 2, 'bcad'],
  ['a', 9, 'bcda'],
])('moves tile %s of abcd to index %i', (id, index, expectedOrder) => {
  expect(moveTile([...'abcd'], id, index).join('')).toBe(expectedOrder);
});
