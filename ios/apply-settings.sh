#!/bin/sh
# A build phase of the app's target.
set -e
app="$BUILT_PRODUCTS_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
settings="$SRCROOT/../scripts/phone-settings.js"

"$NODE_BINARY" "$settings" check-xcconfig

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and a local server speak plain HTTP. A release gets no such exception.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$BUILT_PRODUCTS_DIR/$INFOPLIST_PATH"
else
  "$NODE_BINARY" "$settings" check-release
fi

# Copied here because Xcode would insist on a file that the project lists.
firebase="$SRCROOT/WaitingRoom/GoogleService-Info.plist"
rm -f "$app/GoogleService-Info.plist"
if [ -f "$firebase" ]; then cp "$firebase" "$app/"; fi
