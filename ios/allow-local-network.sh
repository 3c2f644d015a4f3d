#!/bin/sh
# Xcode build phase. Lets a Debug build reach Metro and the dev API over HTTP.
# It edits the built Info.plist, so a Release build has no cleartext exception.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'This development build connects to the servers on your computer.' "$plist_path"
fi
