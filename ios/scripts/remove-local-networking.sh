#!/bin/sh
# Only debug builds may use cleartext HTTP, for Metro and the API on the local network.
set -eu

if [ "$CONFIGURATION" = Release ]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$plist_path"
fi
