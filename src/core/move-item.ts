/** Returns `items` with the item at `index` moved by `offset`. */
export function moveItem<Item>(items: Item[], index: number, offset: number): Item[] {
  const result = [...items];
  result.splice(index + offset, 0, ...result.splice(index, 1));
  return result;
}
