import { advanceClock } from '../browser/advanceClock';
import { openLongPressMenu } from '../browser/gestures';
import { getSharedPage } from '../browser/sharing';
import { closeBreakoutRooms, openBreakoutRooms } from '../support/breakouts';
import { generatePdf, shareFiles } from '../support/files';
import { flushEvents, joinGuests, startLiveMeeting } from '../support/scenarios';
import { expect, expectAudio, expectSilence, expectVideo, MIN_AUDIBLE_ENERGY } from './fixtures';
import { countPeerConnections, measureMedia } from './mediaStats';
import { expectAudioAndVideo, test } from './networkFixtures';

async function runDuringOutage(network, app, action: () => Promise<unknown>) {
  await network.setConditions({ isDown: true });
  await expect(app.getText('connection.reconnecting')).toBeVisible();
  await action();
  await network.setConditions({});
  await expect(app.getText('connection.reconnecting')).toBeHidden();
}

/** Returns a function that stops the measurement and resolves to the audio energy received until then. */
function startMeasuringAudio(app) {
  let isMeasuring = true;
  const total = (async () => {
    let audioEnergy = 0;
    while (isMeasuring) {
      audioEnergy += (await measureMedia(app, 500)).audioEnergy;
    }
    return audioEnergy;
  })();
  return () => {
    isMeasuring = false;
    return total;
  };
}

function findByName(participant, displayName) {
  return participant.state.participants.find((other) => other.displayName === displayName);
}

test('audio and video resume in both directions after a reported change of network', async ({
  remoteCall,
  network,
}) => {
  const { host, guest } = remoteCall;

  await network.changeAddress();
  await guest.page.evaluate(() => {
    Object.defineProperty(navigator.connection, 'type', { value: 'cellular' });
    navigator.connection.dispatchEvent(new Event('change'));
  });

  await expectAudioAndVideo(host, guest);
  expect(await countPeerConnections(guest)).toBe(2);
});

test('audio and video resume in both directions after an unreported change of address', async ({
  remoteCall,
  network,
}) => {
  const { host, guest } = remoteCall;

  await network.changeAddress();

  await expectAudioAndVideo(host, guest);
});

test('others see one tile marked Reconnecting during an outage', async ({ remoteCall, network }) => {
  const { host, guest } = remoteCall;

  await runDuringOutage(network, guest, () => expect(host.getTile('Dr Lin')).toContainText('Reconnecting'));

  await expect(host.getTile('Dr Lin')).not.toContainText('Reconnecting');
  await expect(host.page.getByRole('figure')).toHaveCount(2);
});

test('the peer connections survive an offer that is lost with the socket', async ({
  remoteCall,
  network,
}) => {
  const { host, guest } = remoteCall;

  await runDuringOutage(network, guest, async () => {
    await host.tapToolbarButton('devices.mute');
    await expect(host.getTile('Dr Lin')).toContainText('Reconnecting');
    await network.changeAddress();
  });
  await host.tapToolbarButton('devices.unmute');

  await expectAudioAndVideo(host, guest);
  expect(await countPeerConnections(guest)).toBe(2);
});

test('a muted participant stays silent through an outage, a Rejoin and a room move', async ({
  openApp,
  openRemoteApp,
  server,
  network,
}) => {
  const { meeting, host } = await startLiveMeeting(server);
  const [listener, guest] = await Promise.all([openApp(), openRemoteApp()]);
  await Promise.all([listener.joinCall(meeting, 'Dr Zhao'), guest.joinCall(meeting, 'Dr Lin')]);
  await expectAudio(listener);
  await guest.tapToolbarButton('devices.mute');
  await expectSilence(listener);
  const stopMeasuringAudio = startMeasuringAudio(listener);

  await runDuringOutage(network, guest, async () => undefined);
  await expectVideo(listener);
  await runDuringOutage(network, guest, async () => {
    await advanceClock(guest, 60_000);
    await expect(guest.getText('connection.disconnected')).toBeVisible();
  });
  await guest.getButton('connection.rejoin').click();
  await expectVideo(listener);
  await openBreakoutRooms(host, [[findByName(host, 'Dr Zhao'), findByName(host, 'Dr Lin')]]);
  for (const app of [guest, listener]) {
    await app.getButton('breakouts.joinRoom', { name: '1' }).click();
    await app.getButton('breakouts.returnToMain').waitFor();
  }
  await expectVideo(listener);

  expect(await stopMeasuringAudio()).toBeLessThan(MIN_AUDIBLE_ENERGY);
  await guest.tapToolbarButton('devices.unmute');
  await expectAudio(listener);
});

test('a layout deployed during an outage is shown on return', async ({ openRemoteApp, server, network }) => {
  const { meeting, host } = await startLiveMeeting(server);
  const [first, second] = await joinGuests(server, meeting, 2);
  const guest = await openRemoteApp();
  await guest.joinCall(meeting);

  await runDuringOutage(network, guest, () =>
    host.sendCommand('layout.deploy', {
      order: [second.id, findByName(host, 'Dr Lin').id, first.id, host.id],
    }),
  );

  await expect.poll(() => guest.listTileNames()).toEqual(['Guest 2', 'Dr Lin', 'Guest 1', 'Dr Chen Wei']);
});

test('breakouts closed during an outage leave the participant in the main room, with media', async ({
  openApp,
  openRemoteApp,
  server,
  network,
}) => {
  const { meeting, host } = await startLiveMeeting(server);
  const [listener, guest] = await Promise.all([openApp(), openRemoteApp()]);
  await Promise.all([listener.joinCall(meeting, 'Dr Zhao'), guest.joinCall(meeting, 'Dr Lin')]);
  await flushEvents(host);
  await openBreakoutRooms(host, [[findByName(host, 'Dr Lin')]]);
  await guest.getButton('breakouts.joinRoom', { name: '1' }).click();
  await guest.getButton('breakouts.returnToMain').waitFor();

  await runDuringOutage(network, guest, () => closeBreakoutRooms(server, host));

  await expect(guest.getButton('breakouts.returnToMain')).toBeHidden();
  await expectAudioAndVideo(listener, guest);
});

test('a page turned during an outage is shown on return', async ({ openRemoteApp, server, network }) => {
  const { meeting, host } = await startLiveMeeting(server);
  const itemId = await shareFiles(server, host, await generatePdf());
  const guest = await openRemoteApp();
  await guest.joinCall(meeting);

  await runDuringOutage(network, guest, () => host.sendCommand('share.setPage', { itemId, pageIndex: 2 }));

  await expect(getSharedPage(guest, 'Labs.pdf', 3, 3)).toBeVisible();
});

test('a relaunched co-host has one tile, with the same role and pins', async ({
  openRemoteApp,
  server,
  network,
}) => {
  const { meeting, host } = await startLiveMeeting(server);
  await joinGuests(server, meeting, 2);
  const cohost = await openRemoteApp();
  await cohost.joinCall(meeting);
  await flushEvents(host);
  const participantId = findByName(host, 'Dr Lin').id;
  await host.sendCommand('participant.setRole', { participantId, role: 'cohost' });
  await host.sendCommand('participant.allowPinning', { participantId, canPin: true });
  await openLongPressMenu(cohost.getTile('Guest 2'));
  await cohost.tapDialogButton('gallery.pin');
  await expect.poll(async () => (await cohost.listTileNames())[0]).toBe('Guest 2');
  // The server must not learn that the app has stopped.
  await network.setConditions({
    openPorts: { tcp: [Number(new URL(server.options.previewUrl).port)], udp: [] },
  });
  await cohost.page.reload();
  await network.changeAddress();
  await network.setConditions({});

  await cohost.getButton('connection.returnAction').click();

  await expect.poll(async () => (await cohost.listTileNames())[0]).toBe('Guest 2');
  await flushEvents(host);
  expect(host.state.participants.filter(({ displayName }) => displayName === 'Dr Lin')).toMatchObject([
    { role: 'cohost', connected: true },
  ]);
});
