import type { Unsubscribe } from '../ValueStore';

export function startBreakoutController(): Unsubscribe[] {
  return [];
}
