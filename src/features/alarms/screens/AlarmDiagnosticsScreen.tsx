export function AlarmDiagnosticsScreen() {
  return null;
}
