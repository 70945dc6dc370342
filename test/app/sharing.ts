import { FULL_PAGE_VIEWPORT } from '@xinglin/protocol';
import { buildMeetingState, buildParticipant } from '../support/builders';

export const SCREEN_ITEM = { id: 'screen', kind: 'screen' };

export function buildFileItem(fields = {}) {
  return {
    id: 'labs',
    kind: 'file',
    fileKind: 'pdf',
    fileName: 'Labs.pdf',
    pageCount: 3,
    pageIndex: 0,
    pageSize: { width: 2480, height: 3508 },
    viewport: FULL_PAGE_VIEWPORT,
    ...fields,
  };
}

/** The first item is the active one. */
export function buildShare(presenterId, ...items) {
  return { id: `share-of-${presenterId}`, presenterId, items, activeItemId: items[0].id };
}

/** The viewer is the guest `self`, in a meeting with the guest `other`, Dr Zhao. */
export function buildSharingState(share = null, fields = {}, selfFields = {}) {
  const participants = [
    buildParticipant({ id: 'self', displayName: 'Dr Lin', ...selfFields }),
    buildParticipant({ id: 'other', displayName: 'Dr Zhao' }),
  ];
  return buildMeetingState({ participants, share, ...fields });
}

export function listShareCommands({ server }) {
  return server.commands.filter(({ name }) => /^(share|stroke)\./.test(name));
}
