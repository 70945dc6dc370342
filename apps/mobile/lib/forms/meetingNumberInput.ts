import { MEETING_NUMBER_LENGTH, normalizeDigits, parseInvitation } from '@xinglin/protocol';
import { formatWithMask } from 'react-native-mask-input';

const NUMBER_MASK = [...'### #### ####'].map((character) => (character === '#' ? /\d/ : character));

/** Groups a typed or pasted number. Other text stays as it is, since masking it could yield another meeting's number. */
export function formatMeetingNumberInput(text: string): string {
  const digits = parseInvitation(text)?.number ?? normalizeDigits(text);
  const isMaskable = /^\d*$/.test(digits) && digits.length <= MEETING_NUMBER_LENGTH;
  return isMaskable ? formatWithMask({ text: digits, mask: NUMBER_MASK }).masked : text;
}
