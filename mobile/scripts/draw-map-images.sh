#!/usr/bin/env bash
# Draws the map's pins and digits at three times their size. Needs ImageMagick and the Inter font.
# Pins are images because text on a map needs a glyph server, which a phone with no signal lacks.
set -euo pipefail
cd "$(dirname "$0")/../assets/map"
font=$(fc-match -f '%{file}' 'Inter:semibold')
draw() { convert -size "$2" xc:none "${@:3}" -resize 25% -strip "PNG32:$1.png"; }
pin() { draw "$1" 360x360 -fill '#FFFCF6' -draw 'circle 180,180 180,4' -fill "$2" -draw 'circle 180,180 180,30'; }

pin pin-ahead '#B0452A'
pin pin-reached '#4F6439'
pin pin-skipped '#6B5B50'
for digit in {0..9}; do
  draw "digit-$digit" 144x216 -font "$font" -pointsize 168 -fill '#FFFCF6' -gravity center -annotate 0 "$digit"
done
draw walker 384x384 -fill '#FFFCF6' -draw 'circle 192,192 192,4' -fill '#2B211B' -draw 'circle 192,192 192,34' \
  -fill '#FFFCF6' -draw 'polygon 192,88 268,272 192,232 116,272'
