import { truncateVisible } from '../text/length';

const MAX_STEM_CHARACTERS = 48;

/** The local day, as 2027-01-31. */
export function dayStamp(date: Date): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** A name that every file system takes, and that can point at no other folder. */
export function safeFileName(title: string, date: Date, extension: string): string {
  const words = truncateVisible(title, MAX_STEM_CHARACTERS).replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  // File systems count bytes, and one visible character can hold many.
  const stem = Array.from(words).slice(0, MAX_STEM_CHARACTERS).join('').replace(/^-|-$/g, '');
  return `${stem || 'favorites'}-${dayStamp(date)}.${extension}`;
}
