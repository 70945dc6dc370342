import type { Feature } from '../feature';

export function createRecordingsFeature(): Feature {
  return {};
}
