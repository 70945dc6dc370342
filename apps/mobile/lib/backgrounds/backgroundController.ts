import type { Unsubscribe } from '../ValueStore';

export function startBackgroundController(): Unsubscribe[] {
  return [];
}
