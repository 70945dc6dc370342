const TITLE_PREFIX = /^(dr|prof|mr|mrs|ms)\.?\s+/i;
const TITLE_SUFFIX = /(医生|医师|大夫|主任|教授|护士)$/;
const HAN_CHARACTER = /\p{Script=Han}/gu;

/** Two Chinese characters, or the initials of two words, leaving out a title such as "Dr" or "医生". */
export function getInitials(displayName: string): string {
  const name = displayName.replace(TITLE_PREFIX, '').replace(TITLE_SUFFIX, '') || displayName;
  const hanCharacters = name.match(HAN_CHARACTER);
  if (hanCharacters) {
    return hanCharacters.slice(-2).join('');
  }
  return name
    .split(' ', 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
