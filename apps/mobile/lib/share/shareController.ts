import type { Unsubscribe } from '../ValueStore';

export function startShareController(): Unsubscribe[] {
  return [];
}
