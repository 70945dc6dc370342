import { describe, expect, it } from 'vitest';
import { buildInvitationUrl, parseInvitation } from './invitations';

describe('parseInvitation', () => {
  it('reads the number and token of a link followed by Chinese punctuation', () => {
    const url = buildInvitationUrl('https://meet.example', '12345678901', 'abcdefgh-IJKLMNOP_qrstuv');

    expect(parseInvitation(`点击链接入会：${url}。`)).toEqual({
      number: '12345678901',
      invitationToken: 'abcdefgh-IJKLMNOP_qrstuv',
    });
  });

  it('reads a link to which a messaging app added a query', () => {
    expect(parseInvitation('https://meet.example/join/12345678901?from=chat#abcdefghijklmnop')).toEqual({
      number: '12345678901',
      invitationToken: 'abcdefghijklmnop',
    });
  });

  it.each([
    '会议号：１２３ ４５６７ ８９０１\n会议密码：0042',
    'Meeting number: 123-4567-8901\r\nPasscode: 0042',
  ])('reads the labelled number and passcode of %j', (text) => {
    expect(parseInvitation(text)).toEqual({ number: '12345678901', passcode: '0042' });
  });

  it('does not take a phone number for a meeting number', () => {
    expect(parseInvitation('请联系 13800138000')).toBeNull();
  });
});
