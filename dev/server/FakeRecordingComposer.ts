import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type {
  Composition,
  CompositionRequest,
  RecordingComposer,
} from '../../apps/server/src/recordings/RecordingComposer';

const SAMPLE_DIRECTORY = path.join(import.meta.dirname, 'sampleRecording');
const POLL_INTERVAL_MS = 20;

/** Fake media writes no tracks, so every recording becomes the same sample video. Needs no ffmpeg. */
export class FakeRecordingComposer implements RecordingComposer {
  /** While true, processing stays at 50%. */
  isPaused = false;
  /** While set, processing fails with it. */
  error: Error | undefined;
  lastRequest: CompositionRequest | undefined;

  async composeRecording(request: CompositionRequest): Promise<Composition> {
    const { startedAt, stoppedAt, workDirectory, signal, onProgress } = request;
    this.lastRequest = request;
    onProgress(0.5);
    while (this.isPaused) {
      await sleep(POLL_INTERVAL_MS, undefined, { signal });
    }
    if (this.error) {
      throw this.error;
    }
    const videoPath = path.join(workDirectory, 'video.mp4');
    const thumbnailPath = path.join(workDirectory, 'thumbnail.jpg');
    await copyFile(path.join(SAMPLE_DIRECTORY, 'video.mp4'), videoPath);
    await copyFile(path.join(SAMPLE_DIRECTORY, 'thumbnail.jpg'), thumbnailPath);
    return { videoPath, thumbnailPath, durationMs: stoppedAt.getTime() - startedAt.getTime() };
  }
}
