export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const YEAR_FIRST = /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?!\d)/;
const DAY_THEN_NAME = /(?:^|\s)(\d\d?)(?:st|nd|rd|th|\.)?[ -]([a-z]{3})[a-z]*\.?,?[ -](\d{4}|\d\d)(?!\d)/i;
const NAME_THEN_DAY = /([a-z]{3})[a-z]*\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})/i;
const TIME = /(\d\d?):(\d\d)(?::(\d\d)(\.\d+)?)?\s*([ap]m)?\s*(Z|UTC|GMT)?(?:([+-])(\d\d):?(\d\d)?)?/i;

const LAST_YEAR = 2200;
const DAY_SECONDS = 86_400;

const tidy = (raw: string): string => raw.trim().slice(0, 64).normalize('NFKC');

/**
 * A date in any common spelling, as an ISO string. 01/02/2024 is read only when `order` is given.
 * `Date.parse` differs between engines for all but ISO dates. chrono-node guesses that order, reads no timestamps, and
 * takes ten times as long without a JIT.
 */
export function parseDate(raw: string, order?: DateOrder): string | undefined {
  const isTimestamp = /^\d{9,}$/.test(raw);
  const text = isTimestamp ? raw : tidy(raw);
  const day = isTimestamp ? undefined : findDay(text, order);
  const time = day ? atTimeOfDay(day, text) : fromNumber(Number(text));
  const date = new Date(time);
  return date.getUTCFullYear() > 1000 && date.getUTCFullYear() < LAST_YEAR ? date.toISOString() : undefined;
}

/** What a date such as 01/02/2024 shows about its column: an order, "either", or nothing for other spellings. */
export function orderShownBy(raw: string): DateOrder | 'either' | undefined {
  const match = YEAR_LAST.exec(tidy(raw));
  if (!match) return undefined;
  const [, first, separator, second] = match;
  if (Number(second) > 12) return 'monthFirst';
  return Number(first) > 12 || separator === '.' ? 'dayFirst' : 'either';
}

/** Browsers count seconds, milliseconds or microseconds since 1970, and say nowhere which. */
function fromNumber(value: number): number {
  if (value > 1e14) return value / 1000;
  if (value > 1e11) return value;
  if (value > 1e8) return value * 1000;
  return value > 1e4 && value < 1e5 ? fromSpreadsheetDays(value) : NaN;
}

/** Spreadsheets count days from 30 December 1899, with no zone and with a fraction that is a little off. */
function fromSpreadsheetDays(days: number): number {
  return new Date(1899, 11, 30 + Math.floor(days), 0, 0, Math.round((days % 1) * DAY_SECONDS)).getTime();
}

type Day = [year: number, month: number, day: number];

function findDay(text: string, order: DateOrder | undefined): Day | undefined {
  const year = (digits: string): number => Number(digits) + (digits.length > 2 ? 0 : digits < '70' ? 2000 : 1900);
  const month = (name: string): number => MONTHS.indexOf(name.toLowerCase()) + 1;

  let match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (match) return [year(match[1]), Number(match[2]), Number(match[3])];
  if ((match = YEAR_LAST.exec(text))) {
    const [first, second] = [Number(match[1]), Number(match[3])];
    if (order === 'dayFirst' || first === second) return [year(match[4]), second, first];
    return order && [year(match[4]), first, second];
  }
  if ((match = DAY_THEN_NAME.exec(text))) return [year(match[3]), month(match[2]), Number(match[1])];
  if ((match = NAME_THEN_DAY.exec(text))) return [year(match[3]), month(match[1]), Number(match[2])];
  return undefined;
}

/** Without a zone, the time is the device's own. */
function atTimeOfDay([year, month, day]: Day, text: string): number {
  if (new Date(Date.UTC(year, month - 1, day)).getUTCMonth() !== month - 1) return NaN;
  const [, hours = 0, minutes = 0, seconds = 0, fraction = 0, half, utc, sign, zoneHours = 0, zoneMinutes = 0] =
    TIME.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const parts = [year, month - 1, day, hour, +minutes, +seconds, Math.round(+fraction * 1000)] as const;
  if (!utc && !sign) return new Date(...parts).getTime();
  return Date.UTC(...parts) - (sign === '-' ? -1 : 1) * (+zoneHours * 60 + +zoneMinutes) * 60_000;
}
