/** A line that begins a list item or a labelled section, such as "* WHAT..." or "HAZARD...". */
const SECTION_START = /^([*-] |[A-Z][A-Z ]+\.\.\.)/;

/** NWS wraps its text at about 69 columns. Rejoins those lines, so that the phone can wrap them. */
export function splitOfficialParagraphs(text: string): string[] {
  const paragraphs: string[] = [];
  let isParagraphOpen = false;
  for (const line of text.split('\n').map(rawLine => rawLine.trim())) {
    if (line !== '' && isParagraphOpen && !SECTION_START.test(line)) {
      paragraphs[paragraphs.length - 1] += ` ${line}`;
    } else if (line !== '') {
      paragraphs.push(line);
    }
    isParagraphOpen = line !== '';
  }
  return paragraphs;
}
