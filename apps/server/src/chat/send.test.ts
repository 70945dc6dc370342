import { randomUUID } from 'node:crypto';
import { normalizeMultilineText } from '@xinglin/protocol';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { listChatTexts, sendChat } from '../../../../test/support/chat';
import { flushEvents, joinAsGuest, joinGuests, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { dropConnection } from '../../../../test/support/time';

const server = await setUpServer();
let meeting, host, sender, recipient;

beforeEach(async () => {
  ({ meeting, host } = await startLiveMeeting(server));
  [sender, recipient] = await joinGuests(server, meeting, 2);
});

describe('a message to everyone', () => {
  it('reaches the room with its sender and time', async () => {
    await sendChat(sender, 'BP 150/95');
    await flushEvents(host);

    expect(host.state.chatMessages).toMatchObject([
      { senderName: 'Guest 1', recipientId: null, text: 'BP 150/95', sentAt: expect.any(String) },
    ]);
  });

  it('appears once when it is sent again after a lost acknowledgement', async () => {
    const id = randomUUID();
    await sendChat(sender, 'BP 150/95', { id });
    await dropConnection(server, sender);
    await sender.connect();

    await sendChat(sender, 'BP 150/95', { id });
    await flushEvents(host);

    expect([listChatTexts(sender), listChatTexts(host)]).toEqual([['BP 150/95'], ['BP 150/95']]);
  });

  it('cannot be overwritten by another sender who repeats its ID', async () => {
    const id = randomUUID();
    await sendChat(sender, '5 mg', { id });

    await sendChat(recipient, '50 mg', { id });

    expect(listChatTexts(recipient)).toEqual(['5 mg']);
  });
});

describe('a private message', () => {
  it('reaches only its sender and its recipient', async () => {
    await sendChat(sender, 'On warfarin?', { recipientId: recipient.id });
    await flushEvents(host, recipient);

    expect([sender, recipient, host].map(listChatTexts)).toEqual([['On warfarin?'], ['On warfarin?'], []]);
  });

  it('is missing from the snapshot of the host', async () => {
    await sendChat(sender, 'On warfarin?', { recipientId: recipient.id });

    await dropConnection(server, host);
    await host.connect();

    expect(listChatTexts(host)).toEqual([]);
  });

  it('reaches a recipient who was reconnecting', async () => {
    await dropConnection(server, recipient);
    await sendChat(sender, 'On warfarin?', { recipientId: recipient.id });

    await recipient.connect();

    expect(recipient.state.chatMessages).toEqual([sender.state.chatMessages[0]]);
  });

  it('is refused when its recipient has left', async () => {
    await recipient.sendCommand('meeting.leave', {});

    await expect(sendChat(sender, 'On warfarin?', { recipientId: recipient.id })).rejects.toMatchObject({
      code: 'chat_recipient_left',
    });
  });

  it('is refused when its recipient is waiting', async () => {
    await host.sendCommand('meeting.configure', { waitingRoom: true });
    const waiting = await joinAsGuest(server, meeting);

    await expect(sendChat(host, 'On warfarin?', { recipientId: waiting.id })).rejects.toMatchObject({
      code: 'chat_recipient_left',
    });
  });

  it('is refused when its recipient is the sender', async () => {
    await expect(sendChat(sender, 'Note', { recipientId: sender.id })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it.each([undefined, ''])('does not go to everyone when recipientId is %j', async (recipientId) => {
    await expect(sendChat(sender, 'On warfarin?', { recipientId })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});

describe('the text', () => {
  it.each([
    ['1,000 code points of two code units each', '𠮷'.repeat(1000)],
    ['line breaks', 'BP 150/95\nHR 88'],
    ['superscripts and full-width signs', 'WBC 12×10⁹/L，体温３８．５℃'],
    ['markup and SQL', `<b>x</b>'); DROP TABLE chat_messages; --`],
  ])('keeps %s', async (_description, text) => {
    await sendChat(sender, text);

    expect(listChatTexts(sender)).toEqual([text]);
  });

  it.each([
    ['1,001 code points', 'a'.repeat(1001)],
    ['only invisible characters', ' \n\u3000\u200B'],
    ['a number', 150],
  ])('is refused when it is %s', async (_description, text) => {
    await expect(sendChat(sender, text)).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('is read back from the database as it was delivered', async () => {
    const texts = fc
      .sample(fc.string({ unit: 'binary' }), { seed: 6, numRuns: 12 })
      .map((text) => `a\0${text}`);
    await dropConnection(server, recipient);
    for (const text of texts) {
      await sendChat(sender, text);
    }

    await recipient.connect();

    expect(listChatTexts(recipient)).toEqual(texts.map(normalizeMultilineText));
  });
});
