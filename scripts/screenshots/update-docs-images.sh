#!/bin/sh
# Builds docs/images from the output of `npm run screenshots`. Needs ImageMagick.
set -eu
cd "$(dirname "$0")/../../screenshots"

BACKGROUND='#48484d'

# Usage: write_strip OUTPUT_NAME IMAGE...
write_strip() {
  output_path="../docs/images/$1.png"
  shift
  for image_path; do
    corner_mask=$(identify -format 'roundrectangle 0,0 %[fx:w-1],%[fx:h-1] 20,20' "$image_path")
    convert "$image_path" \( +clone -fill black -colorize 100 -fill white -draw "$corner_mask" \) \
      -alpha off -compose CopyOpacity -composite miff:-
  done |
    convert miff:- -compose Over -background "$BACKGROUND" -alpha remove -alpha off \
      -bordercolor "$BACKGROUND" -border 12x24 +append -border 12x0 \
      +dither -colors 255 -strip "PNG8:$output_path"
}

mkdir -p ../docs/images
write_strip overview dark-390/inbox.png dark-390/detail.png dark-390/compose.png dark-390/activity.png
write_strip replying dark-390/sign.png dark-390/inbox-selection.png dark-390/bulk-reply.png dark-390/sent.png
write_strip owner light-390/settings-credentials.png light-390/settings.png light-390/settings-teammates.png light-390/settings-cover-sheet.png
write_strip tablet dark-tablet/inbox-split.png
