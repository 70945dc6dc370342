import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Canvas, Image } from '@napi-rs/canvas';
import { rotateSize, type PageRotation } from '@xinglin/protocol';
import type { Clip } from './clips';
import { drawBackground } from './drawBackground';
import { drawLabel } from './drawLabel';
import { FRAME_COLORS, getSpeakerArea, SHARE_AREA, type Area } from './frameLayout';
import { formatSeconds, runFfmpeg, type Workspace } from './programs';
import { FRAME_DURATION_MS, FRAME_RATE, type Scene } from './timeline';
import { getConvertedFileName } from './tracks';

const ROTATION_FILTERS: Record<PageRotation, string> = {
  0: 'null',
  90: 'transpose=clock',
  180: 'hflip,vflip',
  270: 'transpose=cclock',
};

// Every scene has the same encoder settings, so that the files can be joined without encoding them again.
const ENCODER_ARGUMENTS = [
  ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-maxrate', '2500k', '-bufsize', '5000k'],
  ['-g', String(4 * FRAME_RATE), '-x264-params', 'stitchable=1', '-threads', '2'],
  // With B-frames, the decode timestamps of a very short scene would overlap those of the next.
  ['-bf', '0'],
  // VP8 is BT.601. Without the tag, players assume BT.709 for 720p and shift the colours.
  ['-colorspace', 'smpte170m', '-color_range', 'tv'],
];

/** One input of ffmpeg, and where it is laid over the background. */
interface Layer {
  args: string[];
  filter: string;
  x: number;
  y: number;
}

function buildVideoLayer(clip: Clip, scene: Scene, area: Area, fillColor: string): Layer {
  const trackStart = formatSeconds(scene.startMs - clip.delayMs);
  const { width, height } = rotateSize(area, clip.rotation);
  return {
    x: area.x,
    y: area.y,
    args: [
      // The frame size changes with the simulcast layer. By default ffmpeg would restart the graph each time.
      ['-reinit_filter', '0', '-threads', '1'],
      // Keeps the frames from the previous keyframe on, since the last of them is the scene's first picture.
      ['-noaccurate_seek', '-seek_timestamp', '1', '-ss', trackStart],
      ['-i', getConvertedFileName(clip.track)],
    ].flat(),
    filter: [
      `setpts=PTS-${trackStart}/TB`,
      `fps=${FRAME_RATE}:eof_action=pass`,
      'tpad=stop=-1:stop_mode=clone',
      'trim=start=0',
      `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2:eval=frame`,
      `pad=${width}:${height}:-1:-1:${fillColor}:eval=frame`,
      ROTATION_FILTERS[clip.rotation],
    ].join(),
  };
}

async function saveImage({ workDirectory }: Workspace, canvas: Canvas, fileName: string): Promise<string> {
  await writeFile(path.join(workDirectory, fileName), await canvas.encode('png'));
  return fileName;
}

/** A name reaches ffmpeg only as pixels, so no character in it needs escaping. */
async function buildNameLayer(workspace: Workspace, scene: Scene, displayName: string): Promise<Layer> {
  const area = getSpeakerArea(scene);
  const { fontSize, margin } = scene.isSharing ? { fontSize: 18, margin: 6 } : { fontSize: 28, margin: 20 };
  const label = drawLabel(displayName, {
    fontSize,
    maxWidth: area.width - 2 * margin,
    fillColor: FRAME_COLORS.label,
  });
  return {
    args: ['-i', await saveImage(workspace, label, `name-${scene.startMs}.png`)],
    filter: 'null',
    x: area.x + margin,
    y: area.y + area.height - margin - label.height,
  };
}

export async function encodeScene(
  workspace: Workspace,
  scene: Scene,
  pageImage: Image | undefined,
  outputFileName: string,
): Promise<void> {
  const { screen, camera, speaker, startMs, endMs } = scene;
  const background = await saveImage(
    workspace,
    drawBackground(scene, pageImage),
    `background-${startMs}.png`,
  );
  const layers = [
    screen && buildVideoLayer(screen, scene, SHARE_AREA, FRAME_COLORS.background),
    camera && buildVideoLayer(camera, scene, getSpeakerArea(scene), FRAME_COLORS.tile),
    speaker && (await buildNameLayer(workspace, scene, speaker.displayName)),
  ].filter((layer) => layer !== undefined);
  const graph = [
    `[0:v]format=yuv420p,setsar=1,loop=-1:size=1,setpts=N/${FRAME_RATE}/TB[picture0]`,
    ...layers.flatMap(({ filter, x, y }, index) => [
      `[${index + 1}:v]${filter}[layer${index}]`,
      `[picture${index}][layer${index}]overlay=${x}:${y}[picture${index + 1}]`,
    ]),
  ];
  await runFfmpeg(workspace, [
    ['-copyts', '-filter_complex_threads', '1'],
    ['-framerate', String(FRAME_RATE), '-i', background],
    ...layers.map(({ args }) => args),
    ['-filter_complex', graph.join(';'), '-map', `[picture${layers.length}]`],
    ['-r', String(FRAME_RATE), '-frames:v', String((endMs - startMs) / FRAME_DURATION_MS)],
    ...ENCODER_ARGUMENTS,
    [outputFileName],
  ]);
}
