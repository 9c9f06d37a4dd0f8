import { foldPhrase } from '../text/fold';

export type Meaning =
  | 'name'
  | 'description'
  | 'link'
  | 'tags'
  | 'group'
  | 'date'
  | 'dayFirst'
  | 'monthFirst'
  /** Added to the description as "Header: value". */
  | 'detail'
  | 'ignore'
  // Only in the app's own export.
  | 'type'
  | 'fullText';

/** Within a meaning, an earlier header wins over a later one. */
const HEADERS: [Meaning, string][] = [
  [
    'name',
    'name|title|item name|item|entry name|product name|product|bookmark|place name|名前|名称|タイトル|品名|商品名|アイテム名|アイテム|題名|書名|店名|件名',
  ],
  [
    'description',
    'description|note|notes|memo|comment|comments|excerpt|highlights|summary|details|remarks|説明|メモ|コメント|備考|詳細|内容',
  ],
  ['link', 'url|link|href|website|web site|web address|google maps url|リンク|ウェブサイト'],
  ['tags', 'tags|tag|labels|label|keywords|タグ|ラベル|キーワード'],
  [
    'group',
    'group|folder|folder path|collection|path|location|category|room|list|グループ|フォルダ|フォルダー|保管場所|場所|カテゴリ|カテゴリー|分類',
  ],
  [
    'date',
    'created|created at|date created|time added|date added|add date|added|saved|timestamp|date|作成日|作成日時|登録日|追加日|日付|日時',
  ],
];

/** A service's own bookkeeping, which means nothing outside it. The first header tells the service. */
const BOOKKEEPING: [string, string][] = [
  ['time added', 'status|cursor'],
  ['excerpt', 'id|cover|favorite'],
  ['import ref', 'import ref|parent import ref|archived|insured|lifetime warranty'],
];

/** Letter case, width, spacing and Homebox's prefixes do not count. */
export function headerKey(header: string): string {
  return foldPhrase(headerLabel(header.slice(0, 100))).replace(/[\s_\-.:*]/g, '');
}

/** What a detail is called in the description. */
export function headerLabel(header: string): string {
  return header
    .trim()
    .toLowerCase()
    .replace(/^hb\.(field\.)?/, '')
    .replaceAll('_', ' ');
}

const keysOf = (headers: string): string[] => headers.split('|').map(headerKey);

const KNOWN = new Map(
  HEADERS.flatMap(([meaning, headers]) => keysOf(headers).map((key, rank) => [key, { meaning, rank }] as const)),
);

export function isKnownHeader(cell: string): boolean {
  return KNOWN.has(headerKey(cell));
}

/** Columns of one meaning are joined in this order, so that a note precedes an excerpt however they were arranged. */
export function headerRank(header: string): number {
  return KNOWN.get(headerKey(header))?.rank ?? KNOWN.size;
}

export function looksLikeLink(cell: string): boolean {
  return /^\s*(https?:\/\/|www\.)\S+\s*$/i.test(cell);
}

/** By the header where it is a known one, and otherwise by the cells. What remains is kept as a detail. */
export function guessMeanings(header: string[], sample: string[][]): Meaning[] {
  const keys = header.map(headerKey);
  const known = keys.map((key) => KNOWN.get(key));
  const ignored = BOOKKEEPING.filter(([sign]) => keys.includes(headerKey(sign))).flatMap(([, names]) => keysOf(names));

  const meanings = known.map((match, column): Meaning => {
    if (!match) return ignored.includes(keys[column]) ? 'ignore' : 'detail';
    if (match.meaning === 'description' || match.meaning === 'tags') return match.meaning;
    const outranked = known.some(
      (other, at) => other?.meaning === match.meaning && (other.rank - match.rank || at - column) < 0,
    );
    return outranked ? 'detail' : match.meaning;
  });

  const assign = (meaning: Meaning, fits: (cell: string) => boolean): void => {
    if (meanings.includes(meaning)) return;
    const column = meanings.findIndex((current, at) => {
      const cells = sample.map((row) => row[at]?.trim()).filter(Boolean);
      return current === 'detail' && cells.filter(fits).length * 2 > cells.length;
    });
    if (column >= 0) meanings[column] = meaning;
  };
  assign('link', (cell) => looksLikeLink(cell) && !/\.(jpe?g|png|webp|gif)$/i.test(cell));
  assign('name', (cell) => /\p{L}/u.test(cell) && !looksLikeLink(cell));
  if (!meanings.includes('link')) assign('name', () => true);
  return meanings;
}

const TAKEOUT_LISTS = ['title|note|url|comment', 'タイトル|メモ|url|コメント'].map(keysOf);

/** Google Takeout writes one file for each list, named after it. */
export function isTakeoutList(header: string[]): boolean {
  const keys = header.map(headerKey);
  const hasGroups = keys.some((key) => KNOWN.get(key)?.meaning === 'group');
  return !hasGroups && TAKEOUT_LISTS.some((list) => list.every((key) => keys.includes(key)));
}

const TOTAL_LABELS = keysOf('total|totals|grand total|sum|合計|総計|計');
/** With room for a currency or a unit on either side. */
const AMOUNT = /^\D{0,4}\d[\d.,' ]*\D{0,4}$/;

/** A label such as "Total", and beside it nothing but amounts. */
export function isTotalRow(cells: string[]): boolean {
  const [label = '', ...amounts] = cells.map(foldPhrase).filter(Boolean);
  return TOTAL_LABELS.includes(headerKey(label)) && amounts.length > 0 && amounts.every((cell) => AMOUNT.test(cell));
}
