import { getPageListUrlPath } from '@xinglin/protocol';
import { describe, expect, it } from 'vitest';
import { moveToBreakoutRooms } from '../../../../test/support/breakouts';
import { downloadPage, fetchPage, generatePdf, shareFiles } from '../../../../test/support/files';
import { connectGuest, joinAsGuest, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';

const server = await setUpServer();
const pdf = await generatePdf({ pageColors: ['red', 'blue'], size: [720, 72] });

async function startFileShare() {
  const { host, meeting } = await startLiveMeeting(server);
  const guest = await joinAsGuest(server, meeting);
  return { host, meeting, guest, itemId: await shareFiles(server, host, pdf) };
}

describe('a page', () => {
  it('is served to the room as an image that no cache keeps', async () => {
    const { guest, itemId } = await startFileShare();

    const { headers } = await fetchPage(server, guest, itemId);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'no-store',
    });
  });

  it('is refused without a token', async () => {
    const { itemId } = await startFileShare();

    expect((await fetchPage(server, { grant: { participantToken: '' } }, itemId)).status).toBe(401);
  });

  it('is refused to someone who is not admitted', async () => {
    const { meeting, itemId } = await startFileShare();

    expect((await fetchPage(server, await connectGuest(server, meeting), itemId)).status).toBe(403);
  });

  it('is refused to someone who was removed', async () => {
    const { host, guest, itemId } = await startFileShare();

    await host.sendCommand('participant.remove', { participantId: guest.id });

    expect((await fetchPage(server, guest, itemId)).status).toBe(403);
  });

  it('is not found from another room', async () => {
    const { host, guest, itemId } = await startFileShare();

    await moveToBreakoutRooms(host, [[guest]]);

    expect((await fetchPage(server, guest, itemId)).status).toBe(404);
  });

  it('is not found from another meeting', async () => {
    const { itemId } = await startFileShare();
    const { host: outsider } = await startLiveMeeting(server);

    expect((await fetchPage(server, outsider, itemId)).status).toBe(404);
  });

  it('is not found after the share has stopped', async () => {
    const { host, guest, itemId } = await startFileShare();

    await host.sendCommand('share.stop', { shareId: host.state.share.id });

    expect((await fetchPage(server, guest, itemId)).status).toBe(404);
  });

  it('has no variant that serves the uploaded file', async () => {
    const { guest, itemId } = await startFileShare();

    expect((await fetchPage(server, guest, itemId, 0, 'source')).status).toBe(400);
  });
});

it('lists the size of each page', async () => {
  const { guest, itemId } = await startFileShare();

  const { body } = await server.sendRequest('GET', getPageListUrlPath(itemId), {
    token: guest.grant.participantToken,
  });

  expect(body.pages).toEqual(Array(2).fill({ width: 3000, height: 300, errorCode: null }));
});

it('audits the share, and each viewer of the file once', async () => {
  const { meeting, guest, itemId } = await startFileShare();

  await Promise.all([0, 1, 0].map((pageIndex) => downloadPage(server, guest, itemId, pageIndex)));

  const { rows } = await server.database.query(
    `SELECT action, actor_name, target_name FROM audit_entries
     WHERE meeting_id = $1 AND action LIKE 'file.%' ORDER BY id`,
    [meeting.id],
  );
  expect(rows).toEqual([
    { action: 'file.shared', actor_name: 'Dr Chen Wei', target_name: null },
    { action: 'file.viewed', actor_name: 'Dr Lin', target_name: null },
  ]);
});
