import { beforeEach, describe, expect, it } from 'vitest';
import { listChatTexts, sendChat } from '../../../../test/support/chat';
import { joinAsGuest, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { advanceTime, dropConnection, MINUTE_MS } from '../../../../test/support/time';
import { runInTransaction } from '../database/pool';
import { getParticipant } from '../participants/queries';
import { listChatMessages } from './queries';

const server = await setUpServer();
let account, meeting, host, guest;

beforeEach(async () => {
  ({ account, meeting, host } = await startLiveMeeting(server));
  guest = await joinAsGuest(server, meeting);
});

/** Stores the host's messages "1" to "N", all sent in the millisecond in which `guest` was admitted. */
function insertMessages(messageCount, recipientId = null) {
  return server.database.query(
    `INSERT INTO chat_messages (id, meeting_id, sender_id, recipient_id, text, sent_at)
     SELECT gen_random_uuid(), $1, $2, $3, index, (SELECT first_admitted_at FROM participants WHERE id = $4)
     FROM generate_series(1, $5) AS index`,
    [meeting.id, host.id, recipientId, guest.id, messageCount],
  );
}

function requestPage(participant, cursor?) {
  const route = cursor ? `/chat/messages?cursor=${cursor}` : '/chat/messages';
  return server.sendRequest('GET', route, { token: participant.grant.participantToken });
}

/** The number of rows of chat_messages that PostgreSQL reads for the participant's latest page. */
async function countRowsRead(participant) {
  await server.database.query('ANALYZE chat_messages');
  return runInTransaction(server.database, async (transaction) => {
    async function readCounter() {
      const { rows } = await transaction.query(
        `SELECT (seq_tup_read + idx_tup_fetch)::int AS count FROM pg_stat_xact_user_tables
         WHERE relname = 'chat_messages'`,
      );
      return rows[0].count;
    }
    const initialCount = await readCounter();
    await listChatMessages(transaction, await getParticipant(transaction, meeting.id, participant.id), 50);
    return (await readCounter()) - initialCount;
  });
}

describe('the visible history', () => {
  it('starts at admission, not when the participant began to wait', async () => {
    await host.sendCommand('meeting.configure', { waitingRoom: true });
    const lateGuest = await joinAsGuest(server, meeting);
    await sendChat(host, 'Before');
    await host.sendCommand('participant.admit', { participantIds: [lateGuest.id] });
    await sendChat(host, 'After');

    const { body } = await requestPage(lateGuest);

    expect(body).toMatchObject({ items: [{ text: 'After' }], nextCursor: null });
  });

  it('includes what was sent while the participant had timed out', async () => {
    await sendChat(host, 'Before');
    await dropConnection(server, guest);
    await advanceTime(server, 3 * MINUTE_MS);
    await sendChat(host, 'During');

    await guest.connect();

    expect(listChatTexts(guest)).toEqual(['Before', 'During']);
  });

  it('is deleted with the meeting', async () => {
    await sendChat(host, 'BP 150/95', { recipientId: guest.id });
    await host.sendCommand('meeting.end', {});

    await server.sendRequest('DELETE', `/meetings/${meeting.id}`, { token: account.token });

    const { rowCount } = await server.database.query('SELECT FROM chat_messages WHERE meeting_id = $1', [
      meeting.id,
    ]);
    expect(rowCount).toBe(0);
  });
});

describe('GET /chat/messages', () => {
  it('pages through messages with equal timestamps without a gap or a repeat', async () => {
    await insertMessages(120);

    const first = (await requestPage(guest)).body;
    const second = (await requestPage(guest, first.nextCursor)).body;
    const third = (await requestPage(guest, second.nextCursor)).body;

    const pages = [first, second, third];
    expect(pages.map(({ items }) => items.length)).toEqual([50, 50, 20]);
    expect(new Set(pages.flatMap(({ items }) => items.map(({ text }) => text))).size).toBe(120);
  });

  it('has no next cursor when the last page is exactly full', async () => {
    await insertMessages(50);

    expect((await requestPage(guest)).body.nextCursor).toBeNull();
  });

  it('returns nothing of another meeting, even with one of its cursors', async () => {
    const other = await startLiveMeeting(server);
    await sendChat(host, 'First');
    await sendChat(host, 'Second');

    const { body } = await requestPage(other.host, host.state.chatMessages[1].id);

    expect(body.items).toEqual([]);
  });

  it('refuses a removed participant', async () => {
    await host.sendCommand('participant.remove', { participantId: guest.id });

    expect((await requestPage(guest)).status).toBe(403);
  });

  it('refuses a malformed cursor', async () => {
    expect((await requestPage(guest, 'latest')).status).toBe(400);
  });
});

describe('a page among 10,000 messages', () => {
  it('reads fewer than 100 rows', async () => {
    await insertMessages(10_000);

    expect(await countRowsRead(guest)).toBeLessThan(100);
  });

  it('does not read the messages sent before admission', async () => {
    await insertMessages(10_000);

    expect(await countRowsRead(await joinAsGuest(server, meeting))).toBeLessThan(100);
  });

  it('does not read the private messages of others', async () => {
    await insertMessages(10_000, (await joinAsGuest(server, meeting)).id);

    expect(await countRowsRead(guest)).toBeLessThan(100);
  });
});
