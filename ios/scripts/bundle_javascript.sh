#!/bin/bash
# An Xcode build phase.
set -euo pipefail

bundle_script="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
if [[ -f $SRCROOT/sentry.properties ]]; then
  # Runs the script above, and uploads the source map of a release build.
  bundle_script="$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh"
fi
"$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" "$bundle_script"
