import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { findNearestColor, NAMED_COLORS } from '../../support/colors';
import { waitForRecording } from '../../support/recordings';

const PROCESSING_TIMEOUT_MS = 150_000;
const STEP_MS = 40;
const SAMPLE_RATE = 8000;
const SAMPLES_PER_STEP = (SAMPLE_RATE * STEP_MS) / 1000;
const MIN_TONE_AMPLITUDE = 0.05;
const SCALE = 10;
const GRID = { width: 1280 / SCALE, height: 720 / SCALE };

const COLORS = {
  ...NAMED_COLORS,
  fuchsia: [255, 0, 255],
  tile: [30, 41, 59],
  avatar: [21, 128, 61],
  stroke: [37, 99, 235],
};

export async function readProgramOutput(commandLine: string) {
  const [program, ...args] = commandLine.split(/\s+/);
  const options = { encoding: 'buffer', maxBuffer: Infinity } as const;
  return (await promisify(execFile)(program, ['-loglevel', 'error', ...args], options)).stdout;
}

/** A recording's MP4, read from its `fileUrl`. Times are wall-clock milliseconds, as from `Date.now()`. */
export class DecodedRecording {
  private constructor(
    readonly recording,
    readonly streams,
    private readonly pixels: Buffer,
    private readonly samples: Buffer,
  ) {}

  static async load(server, account) {
    return DecodedRecording.decode(await waitForRecording(server, account, 'ready', PROCESSING_TIMEOUT_MS));
  }

  static async decode(recording) {
    const input = `-i ${recording.fileUrl}`;
    const [probe, pixels, samples] = await Promise.all([
      readProgramOutput(`ffprobe ${input} -show_streams -of json`),
      readProgramOutput(
        `ffmpeg -xerror ${input} -vf scale=${GRID.width}:${GRID.height}:flags=neighbor -pix_fmt rgb24 -f rawvideo -`,
      ),
      readProgramOutput(`ffmpeg -xerror ${input} -ac 1 -ar ${SAMPLE_RATE} -f f32le -`),
    ]);
    return new DecodedRecording(recording, JSON.parse(probe.toString()).streams, pixels, samples);
  }

  get startMs() {
    return Date.parse(this.recording.startedAt);
  }

  get endMs() {
    return this.startMs + (this.pixels.length / (GRID.width * GRID.height * 3)) * STEP_MS;
  }

  /** The nearest named colour of the pixel at the centre of the point's 10 by 10 cell. */
  getColor(timeMs, [x, y]) {
    const offset =
      ((this.getStepIndex(timeMs) * GRID.height + Math.floor(y / SCALE)) * GRID.width +
        Math.floor(x / SCALE)) *
      3;
    return findNearestColor(this.pixels.subarray(offset), COLORS);
  }

  listColorIntervals(point, color) {
    return this.listIntervals((timeMs) => this.getColor(timeMs, point) === color);
  }

  listToneIntervals(frequency) {
    return this.listIntervals((timeMs) => this.getAmplitude(timeMs, frequency) > MIN_TONE_AMPLITUDE);
  }

  private getStepIndex(timeMs) {
    return Math.floor((timeMs - this.startMs) / STEP_MS);
  }

  private getAmplitude(timeMs, frequency) {
    let real = 0;
    let imaginary = 0;
    for (let index = 0; index < SAMPLES_PER_STEP; index += 1) {
      const sample = this.samples.readFloatLE((this.getStepIndex(timeMs) * SAMPLES_PER_STEP + index) * 4);
      const angle = (2 * Math.PI * frequency * index) / SAMPLE_RATE;
      real += sample * Math.cos(angle);
      imaginary += sample * Math.sin(angle);
    }
    return (2 * Math.hypot(real, imaginary)) / SAMPLES_PER_STEP;
  }

  private listIntervals(isMatch) {
    const intervals = [];
    for (let timeMs = this.startMs; timeMs < this.endMs; timeMs += STEP_MS) {
      if (isMatch(timeMs)) {
        const startMs = intervals.at(-1)?.endMs === timeMs ? intervals.pop().startMs : timeMs;
        intervals.push({ startMs, endMs: timeMs + STEP_MS });
      }
    }
    return intervals;
  }
}

export function listStartsBetween(intervals, fromMs, toMs) {
  return intervals.map(({ startMs }) => startMs).filter((startMs) => startMs > fromMs && startMs < toMs);
}
