/** Counts as the server does: code points, after trimming and NFC normalization. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC').trim()].length;
}
