#!/bin/sh
# Builds docs/images from the output of `npm run screenshots`. Needs ImageMagick.
set -eu
cd "$(dirname "$0")/../../screenshots"

# Usage: write_strip OUTPUT_NAME IMAGE...
write_strip() {
  output_path="../docs/images/$1.png"
  shift
  convert -background '#48484d' -bordercolor '#48484d' "$@" -alpha off -border 12x24 +append \
    -border 12x0 +dither -colors 255 -strip "PNG8:$output_path"
}

mkdir -p ../docs/images
write_strip overview dark-390/inbox.png dark-390/detail.png dark-390/compose.png dark-390/activity.png
write_strip replying dark-390/sign.png dark-390/inbox-selection.png dark-390/bulk-reply.png dark-390/sent.png
write_strip owner light-390/setup.png light-390/settings.png light-390/settings-teammates.png light-390/settings-cover-sheet.png
write_strip tablet dark-tablet/inbox-split.png
