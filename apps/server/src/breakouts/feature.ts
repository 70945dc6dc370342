import type { Feature } from '../feature';

export function createBreakoutsFeature(): Feature {
  return {};
}
