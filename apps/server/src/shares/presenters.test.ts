import { describe, expect, it } from 'vitest';
import { moveToBreakoutRooms } from '../../../../test/support/breakouts';
import { flushEvents } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { startPresentation } from '../../../../test/support/shares';
import { advanceTime, dropConnection, MINUTE_MS } from '../../../../test/support/time';

const server = await setUpServer();

async function readShare(participant) {
  await flushEvents(participant);
  return participant.state.share;
}

async function listTakeOverOutcomes(participant) {
  await flushEvents(participant);
  return participant.events
    .filter(({ name }) => name === 'share.takeOverClosed')
    .map(({ payload }) => payload.outcome);
}

async function startTakeOver() {
  const presentation = await startPresentation(server);
  await presentation.viewer.sendCommand('share.requestTakeOver', {});
  return { ...presentation, requesterId: presentation.viewer.id };
}

describe('a share', () => {
  it('refuses a second presenter', async () => {
    const { host } = await startPresentation(server);

    await expect(host.sendCommand('share.addScreen', {})).rejects.toMatchObject({
      code: 'share_in_progress',
    });
  });

  it('belongs to one room', async () => {
    const { host, presenter, viewer } = await startPresentation(server);
    await moveToBreakoutRooms(host, [[viewer]]);

    await viewer.sendCommand('share.addScreen', {});

    expect((await readShare(host)).presenterId).toBe(presenter.id);
    expect((await readShare(viewer)).presenterId).toBe(viewer.id);
  });

  it.each([
    ['the presenter stops it', ({ presenter, shareId }) => presenter.sendCommand('share.stop', { shareId })],
    ['a moderator stops it', ({ host, shareId }) => host.sendCommand('share.stop', { shareId })],
    ['the presenter leaves', ({ presenter }) => presenter.sendCommand('meeting.leave', {})],
    ['the presenter changes rooms', ({ host, presenter }) => moveToBreakoutRooms(host, [[presenter]])],
    [
      'the presenter is removed',
      ({ host, presenter }) => host.sendCommand('participant.remove', { participantId: presenter.id }),
    ],
  ])('ends when %s', async (_description, endShare) => {
    const presentation = await startPresentation(server);

    await endShare(presentation);

    expect(await readShare(presentation.viewer)).toBeNull();
  });

  it('cannot be stopped by a viewer', async () => {
    const { viewer, shareId } = await startPresentation(server);

    await expect(viewer.sendCommand('share.stop', { shareId })).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('is not stopped by a command that was meant for its predecessor', async () => {
    const { host, presenter, viewer, shareId } = await startPresentation(server);
    await presenter.sendCommand('share.stop', { shareId });
    await viewer.sendCommand('share.addScreen', {});

    await host.sendCommand('share.stop', { shareId });

    expect(host.state.share.presenterId).toBe(viewer.id);
  });
});

describe("a disconnected presenter's share", () => {
  it('stays on screen', async () => {
    const { presenter, viewer, shareId } = await startPresentation(server);

    await dropConnection(server, presenter);

    expect((await readShare(viewer)).id).toBe(shareId);
  });

  it('is replaced without asking', async () => {
    const { presenter, viewer } = await startPresentation(server);
    await dropConnection(server, presenter);

    await viewer.sendCommand('share.addScreen', {});

    expect(viewer.state.share).toMatchObject({ presenterId: viewer.id, items: [{ kind: 'screen' }] });
  });

  it('ends when the presenter times out', async () => {
    const { presenter, viewer } = await startPresentation(server);
    await dropConnection(server, presenter);

    await advanceTime(server, 2 * MINUTE_MS);

    expect(await readShare(viewer)).toBeNull();
  });
});

describe('a take-over request', () => {
  it.each(['presenter', 'host'])('ends the share when the %s approves it', async (role) => {
    const { [role]: approver, viewer, requesterId } = await startTakeOver();

    await approver.sendCommand('share.answerTakeOver', { requesterId, approved: true });

    expect(await listTakeOverOutcomes(viewer)).toEqual(['approved']);
    expect(viewer.state).toMatchObject({ share: null, takeOverRequest: null });
  });

  it('leaves the share running when it is declined', async () => {
    const { presenter, viewer, requesterId, shareId } = await startTakeOver();

    await presenter.sendCommand('share.answerTakeOver', { requesterId, approved: false });

    expect(await listTakeOverOutcomes(viewer)).toEqual(['declined']);
    expect(viewer.state.share.id).toBe(shareId);
  });

  it('cannot be approved by the guest who sent it', async () => {
    const { viewer, requesterId } = await startTakeOver();

    const answer = viewer.sendCommand('share.answerTakeOver', { requesterId, approved: true });

    await expect(answer).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('expires after 30 seconds', async () => {
    const { viewer } = await startTakeOver();

    await advanceTime(server, 30_000);

    expect(await listTakeOverOutcomes(viewer)).toEqual(['expired']);
  });

  it('cannot be approved after it was cancelled', async () => {
    const { presenter, viewer, requesterId } = await startTakeOver();
    await viewer.sendCommand('share.cancelTakeOver', {});

    const answer = presenter.sendCommand('share.answerTakeOver', { requesterId, approved: true });

    await expect(answer).rejects.toMatchObject({ code: 'take_over_expired' });
  });

  it('is cancelled when its sender leaves', async () => {
    const { presenter, viewer } = await startTakeOver();

    await viewer.sendCommand('meeting.leave', {});

    expect(await listTakeOverOutcomes(presenter)).toEqual(['cancelled']);
  });

  it('is refused while another is open', async () => {
    const { host } = await startTakeOver();

    await expect(host.sendCommand('share.requestTakeOver', {})).rejects.toMatchObject({
      code: 'take_over_pending',
    });
  });
});
