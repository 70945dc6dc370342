const IGNORED_CHARACTERS = /[\s\p{P}\p{M}\p{Cf}]/gu;

/** Ignores case, character width, accents, spaces and punctuation, so that "ＤＲ．lu" finds "Dr Lü". */
function normalizeForSearch(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

export function filterByName<Person extends { displayName: string }>(
  people: Person[],
  query: string,
): Person[] {
  const normalizedQuery = normalizeForSearch(query);
  if (normalizedQuery === '') {
    return people;
  }
  return people.filter(({ displayName }) => normalizeForSearch(displayName).includes(normalizedQuery));
}
