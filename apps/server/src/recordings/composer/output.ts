import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { formatSeconds, runFfmpeg, type Workspace } from './programs';

async function buildConcatInput(
  { workDirectory }: Workspace,
  listName: string,
  fileNames: string[],
): Promise<string[]> {
  await writeFile(path.join(workDirectory, listName), fileNames.map((name) => `file ${name}\n`).join(''));
  return ['-f', 'concat', '-i', listName];
}

/** Returns the path of the MP4. */
export async function joinParts(
  workspace: Workspace,
  videoParts: string[],
  audioParts: string[],
): Promise<string> {
  const fileName = 'video.mp4';
  await runFfmpeg(workspace, [
    await buildConcatInput(workspace, 'video-parts.txt', videoParts),
    await buildConcatInput(workspace, 'audio-parts.txt', audioParts),
    // The limiter keeps simultaneous speakers from clipping.
    ['-c:v', 'copy', '-af', 'alimiter=level=false', '-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '128k'],
    // The index goes first, so that playback starts before the download ends.
    ['-movflags', '+faststart'],
    // Without `-xerror`, ffmpeg 5 exits with 0 when it cannot write the index.
    ['-xerror', fileName],
  ]);
  return path.join(workspace.workDirectory, fileName);
}

/** Returns the path of the JPEG. */
export async function extractThumbnail(
  workspace: Workspace,
  videoPath: string,
  offsetMs: number,
): Promise<string> {
  const fileName = 'thumbnail.jpg';
  await runFfmpeg(workspace, [
    ['-ss', formatSeconds(offsetMs), '-i', videoPath],
    ['-frames:v', '1', '-vf', 'scale=480:270', '-q:v', '4', fileName],
  ]);
  return path.join(workspace.workDirectory, fileName);
}
