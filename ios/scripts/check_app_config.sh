#!/bin/bash
# An Xcode build phase.
set -euo pipefail

env_file_path="$SRCROOT/../.env.app"

# react-native-config falls back to the server's .env when this file is missing.
if [[ ! -f $env_file_path || $(shasum -a 256 <"$env_file_path") != "${APP_ENV_SHA256:-}  -" ]]; then
  echo "error: .env.app is missing or has changed. Run 'bundle exec pod install' in ios/."
  exit 1
fi

if [[ $CONFIGURATION == Release ]] && ! grep -Eq "^API_URL=[\"']?https://[^/]+$" "$env_file_path"; then
  echo "error: API_URL in .env.app must have the form https://host"
  exit 1
fi
