/** Returns a copy of `items` in which `movedItems` are adjacent and start at `toIndex`, or end the list. */
export function moveItems<Item>(items: Item[], movedItems: Item[], toIndex: number): Item[] {
  const movedSet = new Set(movedItems);
  const otherItems = items.filter((item) => !movedSet.has(item));
  return [...otherItems.slice(0, toIndex), ...movedItems, ...otherItems.slice(toIndex)];
}
