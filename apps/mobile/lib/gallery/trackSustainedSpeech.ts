import type { ReadableStore, Unsubscribe } from '../ValueStore';

const MIN_SPEECH_DURATION_MS = 1000;

/** Reports those in `speakingIds` who have been in it for at least 1 s, earliest first, on every change. */
export function trackSustainedSpeech(
  speakingIds: ReadableStore<string[]>,
  onChange: (speakerIds: string[]) => void,
): Unsubscribe[] {
  const timersById = new Map<string, ReturnType<typeof setTimeout>>();
  const speakerIds = new Set<string>();

  function addSpeaker(id: string): void {
    speakerIds.add(id);
    onChange([...speakerIds]);
  }

  function removeSpeaker(id: string): void {
    clearTimeout(timersById.get(id));
    timersById.delete(id);
    if (speakerIds.delete(id)) {
      onChange([...speakerIds]);
    }
  }

  function updateTimers(): void {
    const currentIds = speakingIds.getValue();
    [...timersById.keys()].filter((id) => !currentIds.includes(id)).forEach(removeSpeaker);
    for (const id of currentIds.filter((currentId) => !timersById.has(currentId))) {
      const timer = setTimeout(() => addSpeaker(id), MIN_SPEECH_DURATION_MS);
      timersById.set(id, timer);
    }
  }

  return [speakingIds.subscribe(updateTimers), () => timersById.forEach((timer) => clearTimeout(timer))];
}
