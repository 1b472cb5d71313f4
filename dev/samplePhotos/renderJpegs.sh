#!/bin/sh
# Renders the drawings in this directory to jpegs.json. Needs rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")"

render_base64() {
  rsvg-convert --width 480 "$1.svg" | convert - -strip -quality 80 jpeg:- | base64 | tr -d '\n'
}

cat > jpegs.json <<JSON
{
  "photos/sample-shoe.jpg": "$(render_base64 shoe)",
  "photos/sample-shirt.jpg": "$(render_base64 shirt)",
  "photos/sample-bracket.jpg": "$(render_base64 bracket)"
}
JSON
