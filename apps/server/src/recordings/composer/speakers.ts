const BUCKET_MS = 500;
const MIN_SPEECH_DECIBELS = -50;
// A cough or a short "yes" does not take the picture from the speaker.
const MIN_TURN_BUCKET_COUNT = 3;
const MAX_PAUSE_BUCKET_COUNT = 2;

export const LOUDNESS_INTERVAL_MS = 100;

export interface LoudnessSample {
  participantId: string;
  offsetMs: number;
  /** The RMS level of `LOUDNESS_INTERVAL_MS`, relative to full scale. */
  decibels: number;
}

export interface SpeakerTurn {
  participantId: string;
  offsetMs: number;
}

/** Returns `[bucketIndex, participantId]` for each bucket that has speech, in order. */
function listLoudestByBucket(samples: LoudnessSample[]): [number, string][] {
  const energiesByBucket = new Map<number, Map<string, number>>();
  for (const { participantId, offsetMs, decibels } of samples) {
    if (decibels >= MIN_SPEECH_DECIBELS) {
      const bucketIndex = Math.floor(offsetMs / BUCKET_MS);
      const energies = energiesByBucket.get(bucketIndex) ?? new Map<string, number>();
      energies.set(participantId, (energies.get(participantId) ?? 0) + 10 ** (decibels / 10));
      energiesByBucket.set(bucketIndex, energies);
    }
  }
  return [...energiesByBucket]
    .sort(([first], [second]) => first - second)
    .map(([bucketIndex, energies]) => {
      const [participantId] = [...energies].reduce((loudest, entry) =>
        entry[1] > loudest[1] ? entry : loudest,
      );
      return [bucketIndex, participantId];
    });
}

/** A turn starts where its speech started, which is known here and is not during the call. */
export function detectSpeakerTurns(samples: LoudnessSample[]): SpeakerTurn[] {
  const turns: SpeakerTurn[] = [];
  let run = { participantId: '', firstIndex: 0, lastIndex: 0, bucketCount: 0 };
  for (const [bucketIndex, participantId] of listLoudestByBucket(samples)) {
    if (participantId !== run.participantId || bucketIndex - run.lastIndex - 1 > MAX_PAUSE_BUCKET_COUNT) {
      run = { participantId, firstIndex: bucketIndex, lastIndex: bucketIndex, bucketCount: 0 };
    }
    run.lastIndex = bucketIndex;
    run.bucketCount += 1;
    if (run.bucketCount === MIN_TURN_BUCKET_COUNT && turns.at(-1)?.participantId !== participantId) {
      turns.push({ participantId, offsetMs: run.firstIndex * BUCKET_MS });
    }
  }
  return turns;
}
