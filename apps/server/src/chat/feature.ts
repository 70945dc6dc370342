import type { Feature } from '../feature';

export function createChatFeature(): Feature {
  return {};
}
