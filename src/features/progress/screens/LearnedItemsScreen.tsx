export function LearnedItemsScreen() {
  return null;
}
