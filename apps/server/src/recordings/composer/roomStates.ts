import { isDeepStrictEqual } from 'node:util';
import type { Stroke } from '@xinglin/protocol';
import type { RecordingEvent, RecordedPage } from '../RecordingComposer';

// A page that is flicked past, or a step of a zoom, is not drawn.
const SETTLE_DURATION_MS = 300;

export interface RecordedParticipant {
  participantId: string;
  displayName: string;
}

export interface PresenceState {
  offsetMs: number;
  /** Both are in order of first arrival. */
  present: RecordedParticipant[];
  absent: RecordedParticipant[];
}

export interface ScenePage extends RecordedPage {
  strokes: Stroke[];
}

export interface ShareState {
  offsetMs: number;
  screenPresenterId?: string;
  page?: ScenePage;
}

export function listPresenceStates(events: RecordingEvent[]): PresenceState[] {
  const entries = new Map<string, { participant: RecordedParticipant; isPresent: boolean }>();
  const listParticipants = (isPresent: boolean): RecordedParticipant[] =>
    [...entries.values()]
      .filter((entry) => entry.isPresent === isPresent)
      .map(({ participant }) => participant);
  return events
    .filter((event) => event.kind === 'presence')
    .map(({ offsetMs, participantId, displayName, isPresent }) => {
      entries.set(participantId, { participant: { participantId, displayName }, isPresent });
      return { offsetMs, present: listParticipants(true), absent: listParticipants(false) };
    });
}

function hasSameContent(state: ShareState, other: ShareState | undefined): boolean {
  return state.screenPresenterId === other?.screenPresenterId && isDeepStrictEqual(state.page, other?.page);
}

export function listShareStates(events: RecordingEvent[]): ShareState[] {
  const strokesById = new Map<string, Stroke>();
  const states: ShareState[] = [];
  for (const event of events) {
    if (event.kind === 'stroke') {
      strokesById.set(event.stroke.id, event.stroke);
    } else if (event.kind === 'share') {
      const { offsetMs, content } = event;
      if (content?.kind === 'page') {
        const strokes = content.strokeIds.flatMap((id) => strokesById.get(id) ?? []);
        states.push({ offsetMs, page: { ...content, strokes } });
      } else {
        states.push({ offsetMs, screenPresenterId: content?.presenterId });
      }
    }
  }
  // Removing an item that is not shown, for example, logs the same content again.
  const changes = states.filter((state, index) => !hasSameContent(state, states[index - 1]));
  return changes.filter(
    ({ offsetMs }, index) => (changes[index + 1]?.offsetMs ?? Infinity) - offsetMs >= SETTLE_DURATION_MS,
  );
}
