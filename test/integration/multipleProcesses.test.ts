import { afterAll, describe, expect, it } from 'vitest';
import { closeBreakoutRooms, moveToBreakoutRooms } from '../support/breakouts';
import { listChatTexts, sendChat } from '../support/chat';
import { downloadPage, generatePdf, readColorGrid, shareFiles } from '../support/files';
import { startRecording, stopRecording, waitForRecording } from '../support/recordings';
import {
  flushEvents,
  getCloseReason,
  joinAsGuest,
  listRosterNames,
  startLiveMeeting,
} from '../support/scenarios';
import { launchPeerProcess, SMALL_POOL } from '../support/serverProcesses';
import { setUpServer } from '../support/setUpServer';
import { waitUntil } from '../support/time';

const server = await setUpServer({ settings: { ...SMALL_POOL, PROCESS_ROLE: 'web' } });
const [peer, jobProcess] = await Promise.all([
  launchPeerProcess(server),
  launchPeerProcess(server, { PROCESS_ROLE: 'jobs' }),
]);
afterAll(() => Promise.all([peer.stop('SIGKILL'), jobProcess.stop('SIGKILL')]));

/** The host is connected to `server` and the guest to `peer`. */
async function startSplitMeeting(fields = {}) {
  const { account, meeting, host } = await startLiveMeeting(server, fields);
  return { account, meeting, host, guest: await joinAsGuest(peer, meeting) };
}

describe('two web processes and a job process', () => {
  it('show the host a guest who waits on the other process', async () => {
    const { host } = await startSplitMeeting({ waitingRoom: true });

    await expect.poll(() => listRosterNames(host)).toEqual(['Dr Chen Wei', 'Dr Lin']);
  });

  it('admit a guest who waits on the other process', async () => {
    const { host, guest } = await startSplitMeeting({ waitingRoom: true });

    await host.sendCommand('participant.admit', { participantIds: [guest.id] });

    await expect.poll(() => guest.self.state).toBe('admitted');
  });

  it('deliver a private message to its recipient alone', async () => {
    const { meeting, host, guest } = await startSplitMeeting();
    const otherGuest = await joinAsGuest(peer, meeting);

    await sendChat(host, 'INR 3.1', { recipientId: guest.id });
    await waitUntil(() => guest.state.chatMessages.length > 0);
    await flushEvents(otherGuest);

    expect([guest, otherGuest].map(listChatTexts)).toEqual([['INR 3.1'], []]);
  });

  it('keep the chat of a breakout room within it', async () => {
    const { meeting, host, guest } = await startSplitMeeting();
    const otherGuest = await joinAsGuest(server, meeting);
    await moveToBreakoutRooms(host, [[guest, otherGuest]]);

    await sendChat(guest, 'BP 150/95');
    await flushEvents(host, otherGuest);

    expect([otherGuest, host].map(listChatTexts)).toEqual([['BP 150/95'], []]);
  });

  it('return a guest to the main room after the countdown', async () => {
    const { host, guest } = await startSplitMeeting();
    await moveToBreakoutRooms(host, [[guest]]);

    await closeBreakoutRooms(server, host);

    await expect.poll(() => guest.self.roomId).toBeNull();
  });

  it('close the socket of a removed guest', async () => {
    const { host, guest } = await startSplitMeeting();

    await host.sendCommand('participant.remove', { participantId: guest.id });

    await expect.poll(() => [getCloseReason(guest), guest.socket.connected]).toEqual(['removed', false]);
  });

  it('serve a page that was uploaded to the other process', async () => {
    const { host, guest } = await startSplitMeeting();

    await shareFiles(peer, guest, await generatePdf({ pageColors: ['blue'] }));

    const page = await downloadPage(server, host, guest.state.share.activeItemId);
    expect(await readColorGrid(page, 1)).toEqual(['blue']);
  });

  it('tell a guest that recording has started', async () => {
    const { host, guest } = await startSplitMeeting();

    await startRecording(host);

    await expect.poll(() => guest.state.recording?.status).toBe('recording');
  });

  it('process a stopped recording', async () => {
    const { account, host } = await startSplitMeeting();
    await startRecording(host);

    await stopRecording(host);

    const { fileUrl } = await waitForRecording(server, account, 'ready');
    expect((await fetch(fileUrl.replace(server.url, peer.url), { method: 'HEAD' })).status).toBe(200);
  });
});
