import { Router } from 'express';
import { getPageLanguage } from '../pages/renderPage';
import { renderIncompleteLinkPage, renderInvitationPage } from './invitationPage';

const MEETING_NUMBER_PATTERN = /^\d{9,11}$/;

export function createInvitationRouter(): Router {
  // The page reads nothing from the database, so it does not even reveal whether the meeting exists.
  return Router().get('/join{/:number}', (request, response) => {
    const { number = '' } = request.params;
    const language = getPageLanguage(request);
    if (MEETING_NUMBER_PATTERN.test(number)) {
      const isWeChat = /MicroMessenger/i.test(request.get('user-agent') ?? '');
      response.send(renderInvitationPage(language, number, isWeChat));
    } else {
      response.status(404).send(renderIncompleteLinkPage(language));
    }
  });
}
