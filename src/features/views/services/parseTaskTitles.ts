/** A bullet or a number, then an optional empty checkbox: "- ", "• ", "12. ", "- [ ] ". */
const LIST_MARKER_PATTERN = /^(?:(?:[-–*•◦☐]|\d+[.)])(?:\s+|$))?(?:\[ ?\]\s*)?/;

/** Returns a title for each line of `text`. A single line is kept as it was typed. */
export function parseTaskTitles(text: string): string[] {
  const lines = text
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter(Boolean);
  if (lines.length === 1) return lines;
  return lines
    .map((line) => line.replace(LIST_MARKER_PATTERN, '').replace(/\t+/g, ' '))
    .filter(Boolean);
}
