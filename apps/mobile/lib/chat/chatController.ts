import type { Unsubscribe } from '../ValueStore';

export function startChatController(): Unsubscribe[] {
  return [];
}
