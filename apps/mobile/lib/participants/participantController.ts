import type { Unsubscribe } from '../ValueStore';

export function startParticipantController(): Unsubscribe[] {
  return [];
}
