# The file is optional and untracked, so the project cannot list it as a resource.
set -eu

source_path="$SRCROOT/GoogleService-Info.plist"
if [ -f "$source_path" ]; then
  cp "$source_path" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
