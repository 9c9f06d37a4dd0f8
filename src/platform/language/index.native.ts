/** Screen readers on phones choose the voice from the text itself. */
export function declareLanguage(_locale: string): void {}
