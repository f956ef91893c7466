export function SettingsHubScreen() {
  return null;
}
