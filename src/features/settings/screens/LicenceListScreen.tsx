export function LicenceListScreen() {
  return null;
}
