import type { Unsubscribe } from '../ValueStore';

export function startRecordingController(): Unsubscribe[] {
  return [];
}
