import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Clip, Track } from './clips';
import { formatSeconds, runFfmpeg, type Workspace } from './programs';
import { LOUDNESS_INTERVAL_MS, type LoudnessSample } from './speakers';
import type { Interval } from './timeline';
import { getConvertedFileName } from './tracks';

const SAMPLE_RATE = 48_000;
// An Opus decoder needs 80 ms of earlier audio to converge after a seek.
const SEEK_PREROLL_MS = 200;
const LEVEL_PATTERN = /pts_time:(\S+)\s+lavfi\.astats\.Overall\.RMS_level=(-?[\d.]+)/g;

/** `clips` are those of `track`, in order. */
export async function measureLoudness(
  workspace: Workspace,
  track: Track,
  clips: Clip[],
): Promise<LoudnessSample[]> {
  const reportFileName = `${track.fileName}.txt`;
  const filters = [
    `asetnsamples=${(SAMPLE_RATE * LOUDNESS_INTERVAL_MS) / 1000}`,
    'astats=metadata=1:reset=1:measure_perchannel=none:measure_overall=RMS_level',
    `ametadata=print:file=${reportFileName}`,
  ];
  await runFfmpeg(workspace, [
    ['-copyts', '-i', getConvertedFileName(track)],
    ['-af', filters.join(), '-f', 'null', '-'],
  ]);
  const report = await readFile(path.join(workspace.workDirectory, reportFileName), 'utf8');
  return [...report.matchAll(LEVEL_PATTERN)].flatMap(([, seconds, decibels]) => {
    const trackMs = Number(seconds) * 1000;
    const clip = clips.findLast(({ startMs, delayMs }) => startMs - delayMs <= trackMs);
    return clip
      ? [{ participantId: track.participantId, offsetMs: trackMs + clip.delayMs, decibels: Number(decibels) }]
      : [];
  });
}

function buildClipInput(clip: Clip, interval: Interval): { args: string[]; filter: string } {
  const startMs = Math.max(clip.startMs, interval.startMs);
  const trackStartMs = startMs - clip.delayMs;
  const trackEndMs = Math.min(clip.endMs, interval.endMs) - clip.delayMs;
  const seekSeconds = formatSeconds(Math.max(0, trackStartMs - SEEK_PREROLL_MS));
  return {
    args: ['-seek_timestamp', '1', '-ss', seekSeconds, '-i', getConvertedFileName(clip.track)],
    filter: [
      `atrim=${formatSeconds(trackStartMs)}:${formatSeconds(trackEndMs)}`,
      `asetpts=PTS-${formatSeconds(trackStartMs)}/TB`,
      // Fills the gaps that silence suppression and packet loss leave.
      'aresample=async=1:min_hard_comp=0.01:first_pts=0',
      `adelay=${startMs - interval.startMs}:all=1`,
    ].join(),
  };
}

/** Writes the sum of all clips during `interval` as uncompressed audio of exactly its length. */
export function mixAudio(
  workspace: Workspace,
  clips: Clip[],
  interval: Interval,
  outputFileName: string,
): Promise<void> {
  const inputs = clips
    .filter(({ startMs, endMs }) => startMs < interval.endMs && endMs > interval.startMs)
    .map((clip) => buildClipInput(clip, interval));
  const labels = inputs.map((_input, index) => `[clip${index}]`);
  const graph = [
    `anullsrc=r=${SAMPLE_RATE}:cl=stereo,atrim=duration=${formatSeconds(interval.endMs - interval.startMs)}[silence]`,
    ...inputs.map(({ filter }, index) => `[${index}:a]${filter}${labels[index]}`),
    `[silence]${labels.join('')}amix=inputs=${inputs.length + 1}:duration=first:normalize=0`,
  ];
  return runFfmpeg(workspace, [
    ['-copyts', ...inputs.flatMap(({ args }) => args)],
    ['-filter_complex', graph.join(';')],
    ['-c:a', 'pcm_f32le', outputFileName],
  ]);
}
