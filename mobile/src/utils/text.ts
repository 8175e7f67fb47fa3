/** The length that the server validates: the Unicode code points of the trimmed text. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
