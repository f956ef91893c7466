export function AlarmEditorScreen() {
  return null;
}
