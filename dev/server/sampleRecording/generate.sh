#!/bin/sh
# Writes the sample that FakeRecordingComposer returns. The output is committed, so fake media needs no ffmpeg.
set -eu
cd "$(dirname "$0")"
font=../../../node_modules/@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf
text="drawtext=fontfile=$font:fontcolor=white:x=(w-tw)/2"
ffmpeg -loglevel error -y -f lavfi -i color=0x1E293B:s=1280x720:r=5 -f lavfi -i anullsrc=r=48000:cl=mono -t 10 \
  -vf "$text:y=240:fontsize=56:text='示例录制 · Sample recording',$text:y=370:fontsize=120:text='%{eif\:t\:d}'" \
  -c:v libx264 -crf 32 -pix_fmt yuv420p -c:a aac -movflags +faststart video.mp4
ffmpeg -loglevel error -y -ss 5 -i video.mp4 -frames:v 1 -vf scale=480:270 thumbnail.jpg
