export function AudioOnlyRow(): null {
  return null;
}
