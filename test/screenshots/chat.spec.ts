import { scrollUntilVisible } from '../browser/gestures';
import { sendChat } from '../support/chat';
import { flushEvents, joinAsGuest } from '../support/scenarios';
import { captureScreen, expect, test } from './fixtures';
import { joinSampleGuests, SAMPLE_DATA, startSampleMeeting } from './sampleData';

const SAMPLE_TEXTS = {
  en: {
    question: 'When was the patient last seen well?',
    answer: '07:50. BP 150/95, glucose 6.2.',
    privateQuestion: 'Is she on any anticoagulant?',
    privateAnswer: 'Warfarin, last INR 1.4.',
    unsent: 'Uploading the CT now.',
  },
  zh: {
    question: '患者最后正常时间是几点？',
    answer: '07:50，血压 150/95，血糖 6.2。',
    privateQuestion: '患者在服用抗凝药吗？',
    privateAnswer: '华法林，最近 INR 1.4。',
    unsent: '正在上传 CT。',
  },
};

async function submitMessage(app, text) {
  await app.getField('chat.message').fill(text);
  await app.getButton('chat.send').click();
}

async function scrollToFirstMessage({ page, translate }) {
  await page.getByRole('region', { name: translate('chat.title') }).hover();
  await scrollUntilVisible(page.getByText(/^1\. /), -1500);
}

test('Chat', async ({ openApp, server, language }) => {
  const { guestName, longestName } = SAMPLE_DATA[language];
  const texts = SAMPLE_TEXTS[language];
  const { meeting, host } = await startSampleMeeting(server, language);
  const [colleague, ...others] = await joinSampleGuests(server, language, meeting, 0, 3);
  const departing = await joinAsGuest(server, meeting, { name: longestName });
  const app = await openApp();
  await app.joinCall(meeting, guestName);
  await app.tapToolbarButton('chat.title');
  await captureScreen(app, 'chat-empty');

  await sendChat(host, texts.question);
  await submitMessage(app, texts.answer);
  await expect.poll(() => colleague.state.chatMessages.length).toBe(2);
  await flushEvents(colleague);
  await sendChat(colleague, texts.privateQuestion, { recipientId: colleague.state.participants.at(-1).id });
  await captureScreen(app, 'chat');

  await app.getButton('chat.sendTo', { name: app.translate('chat.everyone') }).click();
  await captureScreen(app, 'chat-recipient');
  await app.page.getByRole('radio', { name: longestName }).click();
  await submitMessage(app, texts.privateAnswer);
  await app.getField('chat.message').fill(texts.answer.repeat(45));
  await captureScreen(app, 'chat-too-long');

  await server.stop();
  await submitMessage(app, texts.unsent);
  await expect(app.getText('chat.unsent')).toBeVisible();
  await captureScreen(app, 'chat-unsent');

  await app.page.context().setOffline(true);
  await server.start();
  await Promise.all([host, colleague, ...others, departing].map((participant) => participant.connect()));
  await departing.sendCommand('meeting.leave', {});
  await app.page.context().setOffline(false);
  await expect(
    app.getText('chat.failed', { reason: app.translate('errors.chat_recipient_left') }),
  ).toBeVisible();
  await captureScreen(app, 'chat-failed');

  await app.page.getByRole('button', { name: texts.unsent }).click();
  await captureScreen(app, 'chat-menu');
});

test('Chat with a long history', async ({ openApp, server, language }) => {
  const { meeting, host } = await startSampleMeeting(server, language);
  const app = await openApp();
  await app.joinCall(meeting, SAMPLE_DATA[language].guestName);
  for (let index = 1; index <= 70; index += 1) {
    await sendChat(host, `${index}. ${SAMPLE_TEXTS[language].question}`);
  }
  // After a restart the app has only the latest page.
  await app.page.reload();
  await app.getButton('connection.returnAction').click();
  await app.toolbar.waitFor();
  await captureScreen(app, 'chat-unread');

  await app.tapToolbarButton('chat.title');
  await captureScreen(app, 'chat-history', { enterState: () => scrollToFirstMessage(app) });
});
