/** Splits text into lower-case words without accents or punctuation. */
function toSearchWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’‘ʻ]/gu, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(word => word !== '');
}

/** Returns a search for the items in whose name every word of the query starts a word. */
export function createNameSearch<Item extends { name: string }>(
  items: Item[],
): (query: string) => Item[] {
  const entries = items.map(item => ({ item, words: toSearchWords(item.name) }));

  return query => {
    const prefixes = toSearchWords(query);
    if (prefixes.length === 0) {
      return [];
    }
    return entries
      .filter(({ words }) => prefixes.every(prefix => words.some(word => word.startsWith(prefix))))
      .map(({ item }) => item);
  };
}
