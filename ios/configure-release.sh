#!/bin/sh
# The last build phase. A debug build uses the Firebase emulators and needs none of it.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

firebase_plist="$SRCROOT/GoogleService-Info.plist"
if [ ! -f "$firebase_plist" ]; then
  echo "error: ios/GoogleService-Info.plist is missing. See docs/release.md." >&2
  exit 1
fi
cp "$firebase_plist" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"

# Xcode can read Env.xcconfig before the scheme's pre-action has rewritten it.
if ! grep -qxF "GOOGLE_IOS_URL_SCHEME=${GOOGLE_IOS_URL_SCHEME:-unset}" "$SRCROOT/Env.xcconfig"; then
  echo "error: GOOGLE_IOS_URL_SCHEME in .env is missing or has just changed. Build again." >&2
  exit 1
fi

# Only Metro and the emulators are reached without TLS.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"

# Uploads the debug symbols.
"$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$firebase_plist"
