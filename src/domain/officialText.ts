/** NWS wraps at about 69 columns, so a line shorter than this ends at an intended break. */
const MIN_WRAPPED_LINE_LENGTH = 50;
/** A list item, a labelled section such as "HAZARD...", or a table row with gaps between columns. */
const SEPARATE_LINE_PATTERN = /^[*-] |^[A-Z][A-Z ]+\.\.\.|\S {3,}\S/;

function unwrapLines(paragraph: string): string {
  const lines = paragraph.split('\n').map(line => line.trim());
  return lines.reduce((text, line, index) => {
    const previousLength = lines[index - 1]?.length ?? 0;
    const isWrapped =
      previousLength >= MIN_WRAPPED_LINE_LENGTH && !SEPARATE_LINE_PATTERN.test(line);
    return `${text}${isWrapped ? ' ' : '\n'}${line}`;
  });
}

/** Splits `text` at blank lines and removes the fixed wrapping, so that the phone can wrap it. */
export function splitOfficialParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => unwrapLines(paragraph.trim()))
    .filter(paragraph => paragraph !== '');
}
