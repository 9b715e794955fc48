#!/bin/sh
# An Xcode build phase: stops a release whose BACKEND_URL is not HTTPS. ENVFILE is react-native-config's setting.
[ "$CONFIGURATION" = Debug ] && exit 0

cd "$SRCROOT/.." || exit 1
file="${ENVFILE:-.env}"
url=$(sed -nE 's/^(export +)?BACKEND_URL *= *//p' "$file" | tail -n 1 | tr -d "\"'\r")

if ! printf '%s\n' "$url" | grep -qiE '^https://[^ ]+ *$'; then
  echo "error: BACKEND_URL in $file must be an HTTPS address for a release, not '$url'." >&2
  exit 1
fi
