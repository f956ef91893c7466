export function PaywallModal() {
  return null;
}
