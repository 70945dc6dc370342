import { selectSelf, type shareCommandSchemas, type shareRequestSchemas } from '@xinglin/protocol';
import type { Database } from '../database/pool';
import { enqueueRendererStart } from '../files/queries';
import type { RequestHandlers } from '../realtime/Connection';
import type { CommandHandlers } from '../realtime/context';
import { publishSignal } from '../realtime/signals';
import { activateItem, addFile, addScreen, removeItem, setPage, setViewport } from './items';
import { answerTakeOver, cancelTakeOver, requestTakeOver, stopShare } from './presenters';
import { assertPresenter } from './service';
import { addStroke, clearStrokes, undoStroke } from './strokes';

export const shareCommands: CommandHandlers<keyof typeof shareCommandSchemas> = {
  'share.addScreen': { access: 'admitted', handle: addScreen },
  'share.addFile': { access: 'admitted', handle: addFile },
  'share.activate': { access: 'admitted', handle: activateItem },
  'share.removeItem': { access: 'admitted', handle: removeItem },
  'share.setPage': { access: 'admitted', handle: setPage },
  'share.setViewport': { access: 'admitted', handle: setViewport },
  'share.stop': { access: 'admitted', handle: stopShare },
  'share.requestTakeOver': { access: 'admitted', handle: requestTakeOver },
  'share.cancelTakeOver': { access: 'admitted', handle: cancelTakeOver },
  'share.answerTakeOver': { access: 'admitted', handle: answerTakeOver },
  'stroke.add': { access: 'admitted', handle: addStroke },
  'stroke.undo': { access: 'admitted', handle: undoStroke },
  'stroke.clear': { access: 'admitted', handle: clearStrokes },
};

export function createShareRequests(database: Database): RequestHandlers<keyof typeof shareRequestSchemas> {
  return {
    'share.prepareUpload': {
      access: 'admitted',
      async handle() {
        await enqueueRendererStart(database);
        return null;
      },
    },
    'share.moveViewport': {
      access: 'admitted',
      async handle({ state, meetingId }, payload) {
        const self = selectSelf(state);
        assertPresenter(state.share, self);
        await publishSignal(database, {
          meetingId,
          roomId: self.roomId,
          name: 'share.viewportMoved',
          payload,
        });
        return null;
      },
    },
  };
}
