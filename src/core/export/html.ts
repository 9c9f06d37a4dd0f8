const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\n': '&#10;',
  '\r': '&#13;',
};

/** Safe as an element's text and as an attribute in double quotes. It stays on one line, as browsers' importers need. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"\n\r]/g, (character) => ESCAPES[character]);
}
