import type { Feature } from '../feature';

export function createLayoutFeature(): Feature {
  return {};
}
