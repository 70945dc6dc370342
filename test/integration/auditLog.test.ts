import { describe, expect, it, onTestFinished } from 'vitest';
import { obtainPasswordLink, runAdmin, submitPassword } from '../support/admin';
import { recordMeeting } from '../support/recordings';
import { createAccount, flushEvents, joinAsGuest, joinGuests, startLiveMeeting } from '../support/scenarios';
import { setUpServer } from '../support/setUpServer';
import { exchangeCode, obtainCode } from '../support/signIn';

const server = await setUpServer({ settings: { LOG_LEVEL: 'silent' } });

/** The entries that name a meeting or a user, each as "actor action target". */
async function listEntries({ id }, actionPrefix) {
  const { rows } = await server.database.query(
    `SELECT concat_ws(' ', actor_name, action, target_name) AS text FROM audit_entries
     WHERE $1 IN (meeting_id, actor_id, target_id) AND starts_with(action, $2) ORDER BY id`,
    [id, actionPrefix],
  );
  return rows.map(({ text }) => text);
}

describe('the audit log', () => {
  it('records sign-in and account changes', async () => {
    const account = await createAccount(server);
    await submitPassword(await obtainPasswordLink(server, account), account.password);
    const { body } = await exchangeCode(server, await obtainCode(server, account));
    await server.sendRequest('DELETE', '/sessions/current', { token: body.sessionToken });
    await runAdmin(server, 'disable-user', '--email', account.email);
    await runAdmin(server, 'enable-user', '--email', account.email);

    expect(await listEntries(account, 'account')).toEqual([
      'account.created Dr Chen Wei',
      'account.password_link_issued Dr Chen Wei',
      'Dr Chen Wei account.password_set',
      'Dr Chen Wei account.signed_in',
      'Dr Chen Wei account.signed_out',
      'account.disabled Dr Chen Wei',
      'account.enabled Dr Chen Wei',
    ]);
  });

  it('records who joined and left, and who decided it', async () => {
    const { meeting, host } = await startLiveMeeting(server, { waitingRoom: true });
    const [first, second, third] = await joinGuests(server, meeting, 3);
    await host.sendCommand('participant.admit', { participantIds: [first.id, second.id] });
    await host.sendCommand('participant.deny', { participantId: third.id });
    await host.sendCommand('participant.setRole', { participantId: first.id, role: 'cohost' });
    await first.sendCommand('participant.remove', { participantId: second.id });
    await host.sendCommand('participant.setRole', { participantId: first.id, role: 'guest' });
    await first.sendCommand('meeting.leave', {});

    expect(await listEntries(meeting, 'participant')).toEqual([
      'Dr Chen Wei participant.joined',
      'participant.admitted Dr Chen Wei',
      'Guest 1 participant.joined',
      'Guest 2 participant.joined',
      'Guest 3 participant.joined',
      'Dr Chen Wei participant.admitted Guest 1',
      'Dr Chen Wei participant.admitted Guest 2',
      'Dr Chen Wei participant.denied Guest 3',
      'Dr Chen Wei participant.promoted Guest 1',
      'Guest 1 participant.removed Guest 2',
      'Dr Chen Wei participant.demoted Guest 1',
      'Guest 1 participant.left',
    ]);
  });

  it('records the admission of a guest who did not have to wait', async () => {
    const { meeting } = await startLiveMeeting(server, { waitingRoom: false });

    const guest = await joinAsGuest(server, meeting);

    expect(await listEntries(guest, 'participant')).toEqual([
      'Dr Lin participant.joined',
      'participant.admitted Dr Lin',
    ]);
  });

  it('records who started, opened and deleted a recording', async () => {
    const { account, meeting, recording } = await recordMeeting(server);
    await (await fetch(recording.fileUrl)).arrayBuffer();
    await server.sendRequest('DELETE', `/recordings/${recording.id}`, account);

    expect(await listEntries(meeting, 'recording')).toEqual([
      'Dr Chen Wei recording.started',
      'Dr Chen Wei recording.opened',
      'Dr Chen Wei recording.deleted',
    ]);
  });

  it('keeps the entries of a deleted meeting', async () => {
    const { account, meeting, host } = await startLiveMeeting(server);
    await host.sendCommand('meeting.end', {});

    await server.sendRequest('DELETE', `/meetings/${meeting.id}`, account);

    expect(await listEntries(meeting, 'meeting')).toEqual([
      'Dr Chen Wei meeting.ended',
      'Dr Chen Wei meeting.deleted',
    ]);
  });

  it('rolls back an action whose entry cannot be written', async () => {
    const { meeting, host } = await startLiveMeeting(server, { waitingRoom: true });
    const guest = await joinAsGuest(server, meeting);
    await server.database.query('ALTER TABLE audit_entries ADD CONSTRAINT failing CHECK (false) NOT VALID');
    onTestFinished(() => server.database.query('ALTER TABLE audit_entries DROP CONSTRAINT failing'));

    await expect(host.sendCommand('participant.admit', { participantIds: [guest.id] })).rejects.toThrow();
    await flushEvents(guest);

    expect(guest.self.state).toBe('waiting');
  });

  it.each([`UPDATE audit_entries SET action = ''`, 'DELETE FROM audit_entries', 'TRUNCATE audit_entries'])(
    'refuses %s',
    async (statement) => {
      await expect(server.database.query(statement)).rejects.toThrow('audit_entries is append-only');
    },
  );
});
