export function AboutAppScreen() {
  return null;
}
