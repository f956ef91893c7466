# Fails a release build unless react-native-config will read an HTTPS URL.
set -eu

env_file="${ENVFILE:-.env}"
cd "$SRCROOT/.."
if [ "$CONFIGURATION" != "Debug" ] && ! grep -Eqs "^API_BASE_URL=[\"']?https://" "$env_file"; then
  echo "error: API_BASE_URL in $env_file must start with https://" >&2
  exit 1
fi
