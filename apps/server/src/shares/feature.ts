import type { Feature } from '../feature';

export function createSharesFeature(): Feature {
  return {};
}
