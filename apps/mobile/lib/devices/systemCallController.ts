import type { Unsubscribe } from '../ValueStore';

export function startSystemCallController(): Unsubscribe[] {
  return [];
}
