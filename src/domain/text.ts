/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
