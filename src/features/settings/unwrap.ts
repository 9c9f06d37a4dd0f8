/** A line and the next word that would have fitted in this were not broken for lack of room. */
const NARROWEST_WRAP = 56;
const STARTS_A_LINE = /^([-*•#]+ |\(?([a-z]|[ivx]+|\d+)\) |(\d+\.)+ |Copyright\b)/;
const RULE = /^[-=*]{3,}$/;
const BOXED = /^\* (.*) \*$/;

/** License files are wrapped and ruled for a terminal. This gives paragraphs that wrap to any screen. */
export function unwrap(text: string): string {
  const lines = text
    .split('\n')
    .map((line) => line.trim().replace(BOXED, '$1').trim().replace(/\s+/g, ' '))
    .filter((line) => !RULE.test(line));
  const joined = lines.map((line, at) => {
    const above = lines[at - 1];
    const wrapped = above && line && above.length + line.split(' ', 1)[0].length >= NARROWEST_WRAP;
    return `${wrapped && !STARTS_A_LINE.test(line) ? ' ' : '\n'}${line}`;
  });
  return joined
    .join('')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
