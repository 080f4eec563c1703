/** Like `Promise.all` over `map`, but one item at a time: each holds an image and a model's memory. */
export async function mapInSequence<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(await mapItem(item));
  return results;
}
