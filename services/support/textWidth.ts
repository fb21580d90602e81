/** Approximate advances in Poppins Bold. */
function getCharacterWidthEm(character: string): number {
  if (/[ il.,:;'!|Ijf]/.test(character)) return 0.3;
  if (/[rt1()-]/.test(character)) return 0.42;
  if (/[mwMW@%]/.test(character)) return 1.05;
  if (/\p{Lu}/u.test(character)) return 0.73;
  return character < '\u2000' ? 0.64 : 1.25;
}

/** For SVG text and native map markers, which cannot be measured before they are drawn. */
export function estimateTextWidthEm(text: string): number {
  return [...text].reduce((sum, character) => sum + getCharacterWidthEm(character), 0);
}
