/** Joins tags or group names so that a separator inside one of them survives. */
export function joinEscaped(parts: string[], separator: ',' | '/'): string {
  const escape = (part: string): string => part.replaceAll('\\', '\\\\').replaceAll(separator, `\\${separator}`);
  return parts.map(escape).join(separator);
}

export function splitEscaped(text: string, separator: ',' | '/'): string[] {
  if (!text.includes('\\')) return text.split(separator);
  const parts = [''];
  for (let at = 0; at < text.length; at += 1) {
    const escapes = text[at] === '\\' && (text[at + 1] === '\\' || text[at + 1] === separator);
    if (escapes) at += 1;
    if (!escapes && text[at] === separator) parts.push('');
    else parts[parts.length - 1] += text[at];
  }
  return parts;
}
