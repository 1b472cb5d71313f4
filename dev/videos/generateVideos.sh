#!/usr/bin/env bash
# Regenerates the sample videos in this directory. Needs ffmpeg with libx264, and rsvg-convert.
set -euo pipefail
cd "$(dirname "$0")"

layer_directory=$(mktemp -d)
trap 'rm -r "$layer_directory"' EXIT

timecode="drawtext=font=monospace:text='%{pts\:hms}':fontcolor=white@0.8:fontsize=16:x=12:y=10"

# Keyframes are 10 s apart, so that an inexact seek lands far from its target.
encode_video() {
  local output_file=$1 frame_rate=$2 quality=$3
  shift 3
  ffmpeg -nostdin -v error -y "$@" -r "$frame_rate" -c:v libx264 -preset medium -crf "$quality" \
    -g $((frame_rate * 10)) -sc_threshold 0 -pix_fmt yuv420p -movflags +faststart -an "$output_file"
}

# line3-vamp.mp4: 2 s idle, then 10 cycles of about 12 s. A cycle's elements end at 2.5 s (pick up),
# 8.5 s (stitch), 10 s (trim) and 12 s (place in tray). The sine term varies the pace.
layer_inputs=()
for layer in background piece needle hands scissors; do
  rsvg-convert "layers/$layer.svg" -o "$layer_directory/$layer.png"
  layer_inputs+=(-framerate 30 -i "$layer_directory/$layer.png")
done
phase="mod(clip(t-2+0.3*sin(0.83*(t-2)),0,120),12)"
offset_x="(110+210*clip($phase/2.5,0,1)+50*clip(($phase-2.5)/6,0,1)+300*clip($phase-10,0,1)-560*clip($phase-11,0,1))"
offset_y="(296-30*clip($phase/2.5,0,1)+30*clip($phase-10,0,1))"
encode_video line3-vamp.mp4 30 31 "${layer_inputs[@]}" -t 126 -filter_complex "
  [0]format=yuv420p,loop=-1:1[background];
  [background][1]overlay=x='$offset_x-72':y='$offset_y':enable='lt($phase,11)'[piece];
  [piece][2]overlay=x=340:y='220+between($phase,2.5,8.5)*12*abs(sin(t*14))'[needle];
  [needle][3]overlay=x='$offset_x-216':y='$offset_y+10'[hands];
  [hands][4]overlay=x='350+8*sin(t*9)':y=232:enable='between($phase,8.5,10)',$timecode"

encode_video portrait.mp4 30 31 -t 26 -i line3-vamp.mp4 -vf "crop=244:432:240:0,$timecode"

# frames-<rate>fps.mp4: 12 columns spell the frame index in binary, least significant bit on the left.
for frame_rate in 24 30 60; do
  encode_video "frames-${frame_rate}fps.mp4" "$frame_rate" 27 -f lavfi \
    -i "color=size=12x2:rate=$frame_rate:duration=20,format=gray" \
    -vf "geq=lum='255*mod(floor(N/pow(2,X)),2)',scale=192:64:flags=neighbor,setsar=1,pad=192:112:0:48,$timecode"
done

# damaged.mp4: cut off inside its header.
head -c 200 portrait.mp4 > damaged.mp4
