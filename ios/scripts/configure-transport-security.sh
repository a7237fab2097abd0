#!/bin/sh
# Build phase of the app target. Info.plist has no App Transport Security exception, so a release
# connects over HTTPS only. A debug build gets the exception that Metro and the dev server need.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
if ! grep -Eqs "^API_URL=[\"']?https://" "$env_file"; then
  echo "error: API_URL in $env_file must start with https:// in a release build" >&2
  exit 1
fi
