import { buildMeetingState, buildParticipant } from '../../../../test/support/builders';
import { selectRosterSections } from './roster';
import { filterByName } from './search';
import { selectStatusHints } from './statusHints';

const FIRST_RAISED_AT = '2027-01-08T02:00:01.000Z';
const SECOND_RAISED_AT = '2027-01-08T02:00:02.000Z';

describe('filterByName', () => {
  const people = ['Dr Lin', 'Dr Lü Fang', '陈 伟', '阿依古丽·买买提'].map((displayName) => ({ displayName }));

  it.each([
    ['LIN', 'Dr Lin'],
    ['ｄｒ．　ｌｉｎ ', 'Dr Lin'],
    ['lufang', 'Dr Lü Fang'],
    ['陈伟', '陈 伟'],
    ['古丽•买', '阿依古丽·买买提'],
  ])('finds by %j only %s', (query, displayName) => {
    expect(filterByName(people, query)).toEqual([{ displayName }]);
  });

  it('does not treat the query as a pattern', () => {
    expect(filterByName(people, '^Dr|陈')).toEqual([]);
  });
});

describe('selectRosterSections', () => {
  it('orders the viewer, raised hands by time, the host, co-hosts and guests', () => {
    const participants = [
      { id: 'guest' },
      { id: 'secondHand', role: 'cohost', handRaisedAt: SECOND_RAISED_AT },
      { id: 'cohost', role: 'cohost' },
      { id: 'host', role: 'host' },
      { id: 'firstHand', handRaisedAt: FIRST_RAISED_AT },
      { id: 'viewer' },
    ].map(buildParticipant);

    const { admittedIds } = selectRosterSections(buildMeetingState({ participants, selfId: 'viewer' }), '');

    expect(admittedIds).toEqual(['viewer', 'firstHand', 'secondHand', 'host', 'cohost', 'guest']);
  });
});

describe('selectStatusHints', () => {
  const viewer = buildParticipant({ id: 'a', handRaisedAt: FIRST_RAISED_AT });

  it.each([
    [{ handRaisedAt: SECOND_RAISED_AT }, {}, ['✋ Hand raised #2']],
    [{ connected: false }, {}, ['Guest', 'Reconnecting']],
    [{ role: 'host' }, { share: { presenterId: 'b' } }, ['Presenting']],
    [{ roomId: 'room-2' }, { breakout: { rooms: [{ id: 'room-2', name: '2' }] } }, ['Guest', 'Room 2']],
    [{ canPin: true }, {}, ['Guest', 'Can pin']],
  ])('describes %j in %j as %j', (participantFields, stateFields, expected) => {
    const participant = buildParticipant({ id: 'b', ...participantFields });
    const state = buildMeetingState({ participants: [viewer, participant], ...stateFields });

    expect(selectStatusHints(state, participant)).toEqual(expected);
  });
});
