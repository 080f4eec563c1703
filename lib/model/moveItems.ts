/** Returns a copy of `items` in which `movedItems` are adjacent and start at `toIndex`, or end it. */
export function moveItems<Item extends { id: string }>(
  items: Item[],
  movedItems: Item[],
  toIndex: number,
): Item[] {
  const movedIds = new Set(movedItems.map(({ id }) => id));
  const otherItems = items.filter(({ id }) => !movedIds.has(id));
  return [
    ...otherItems.slice(0, toIndex),
    ...items.filter(({ id }) => movedIds.has(id)),
    ...otherItems.slice(toIndex),
  ];
}
