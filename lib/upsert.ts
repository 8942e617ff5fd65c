/** Returns a copy of `items` in which `item` replaces the element with its id, or is appended. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  const index = items.findLastIndex(({ id }) => id === item.id);
  return index === -1 ? [...items, item] : items.with(index, item);
}
