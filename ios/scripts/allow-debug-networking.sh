#!/bin/sh
# Debug builds reach Metro and the Firebase emulators over HTTP on the local network.
# The exception goes into the built Info.plist, so a release build never has it.
set -eu

[ "$CONFIGURATION" = Debug ] || exit 0

built_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$built_plist"
plutil -replace NSLocalNetworkUsageDescription \
  -string "Debug builds connect to Metro and the Firebase emulators." "$built_plist"
