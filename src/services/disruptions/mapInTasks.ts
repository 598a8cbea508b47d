/** Like `items.map(transform)`, with one task an item, so that touches and animations continue in between. */
export async function mapInTasks<Item, Result>(items: Item[], transform: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    results.push(transform(item));
  }
  return results;
}
