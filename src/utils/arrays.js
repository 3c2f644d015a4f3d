export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Returns a Map from key to items, both in their first order. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function findById(records, id) {
  return records.find(record => record.id === id);
}

/** Returns `items` without `item` if it is among them, and otherwise with it. */
export function toggleItem(items, item) {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}
