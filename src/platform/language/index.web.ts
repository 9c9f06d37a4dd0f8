/** Browsers choose the voice, and the Japanese forms of kanji, by the page's language. */
export function declareLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
