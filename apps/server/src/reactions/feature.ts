import type { Feature } from '../feature';

export function createReactionsFeature(): Feature {
  return {};
}
