#!/bin/bash
# An Xcode build phase. Only debug builds may use HTTP, to reach `npm run dev`.
set -euo pipefail

if [[ $CONFIGURATION == Debug ]]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the dev server.' "$plist_path"
fi
