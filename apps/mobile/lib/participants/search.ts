const IGNORED_CHARACTERS = /[\s\p{P}\p{M}\p{Cf}]/gu;

/** Ignores case, character width, accents, spaces and punctuation, so that "ＤＲ．lu" finds "Dr Lü". */
function normalizeForSearch(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

export function filterByName<Item extends { displayName: string }>(items: Item[], query: string): Item[] {
  const normalizedQuery = normalizeForSearch(query);
  if (normalizedQuery === '') {
    return items;
  }
  return items.filter(({ displayName }) => normalizeForSearch(displayName).includes(normalizedQuery));
}
