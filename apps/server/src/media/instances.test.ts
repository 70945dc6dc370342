import { expect, it, vi } from 'vitest';
import { joinAsGuest, startLiveMeeting } from '../../../../test/support/scenarios';
import { buildOfferSdp } from '../../../../test/support/sdp';
import { setUpServer } from '../../../../test/support/setUpServer';
import { waitForDueJobs } from '../../../../test/support/time';

const server = await setUpServer();
const { mediaServer } = server.services;

function openSession(participant, availableInstanceIds) {
  vi.spyOn(mediaServer, 'listAvailableInstanceIds').mockResolvedValueOnce(availableInstanceIds);
  return participant.sendRequest('media.open', { offerSdp: buildOfferSdp() });
}

it.each([
  ['keeps', ['first', 'second'], true],
  ['closes', ['second'], false],
])('%s a session on the first instance when a joiner can reach %j', async (_action, instanceIds, isOpen) => {
  const { meeting, host } = await startLiveMeeting(server);
  await openSession(host, ['first']);

  await openSession(await joinAsGuest(server, meeting), instanceIds);
  await waitForDueJobs(server);

  expect(mediaServer.getPlan(host.id) !== undefined).toBe(isOpen);
});
