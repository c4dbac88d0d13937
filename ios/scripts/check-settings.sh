#!/bin/sh
# Fails the build if react-native-config compiled incomplete settings. That includes its fallback
# to .env, the server's file, which has none of these names.
set -eu

require_setting() {
  if ! grep -Eq "^#define $1 +$2" "$BUILD_DIR/GeneratedInfoPlistDotEnv.h"; then
    echo "error: $1 does not match $2 in the $CONFIGURATION settings file in config/" >&2
    exit 1
  fi
}

require_setting GOOGLE_MAPS_IOS_API_KEY '[^ ]+'
if [ "$CONFIGURATION" = Release ]; then
  require_setting API_URL 'https://'
fi
