/** Returns a copy of `items` in which the item with `id` has moved by `offset`, clamped to the ends of the list. */
export function moveItem<Item extends { id: string }>(items: readonly Item[], id: string, offset: number): Item[] {
  const index = items.findIndex((item) => item.id === id);
  const movedItems = [...items];
  if (index !== -1) {
    movedItems.splice(Math.max(0, index + offset), 0, ...movedItems.splice(index, 1));
  }
  return movedItems;
}
