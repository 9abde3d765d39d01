#!/bin/sh
# Stops a release build that could not start. Xcode runs it as a build phase.

[ "$CONFIGURATION" = Release ] || exit 0
cd "$SRCROOT/.." || exit 1

missing=
for name in $(sed -n 's/^\([A-Z_]*\)=.*/\1/p' .env.example); do
  grep -Eqs "^(export +)?$name *= *[\"']?[^\"'[:space:]]" "${ENVFILE:-.env}" ||
    missing="${missing:+$missing, }$name"
done

if [ -n "$missing" ]; then
  echo "error: Missing settings: $missing. See docs/deploying.md." >&2
  exit 1
fi
