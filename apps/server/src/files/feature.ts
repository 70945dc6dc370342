import type { Feature } from '../feature';

export function createFilesFeature(): Feature {
  return {};
}
