import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { shorten } from '@/core/text/length';

export const PATH_SEPARATOR = '›';

/** Groups from the top level down. An empty path is Home. */
export function formatPath(path: readonly { name: string }[]): string {
  return path.length > 0 ? path.map((group) => group.name).join(` ${PATH_SEPARATOR} `) : t`Home`;
}

const BRIEF_NAME_LENGTH = 28;

/** A name inside a toast's sentence, cut so that the verb stays in sight. */
export function briefName(name: string): string {
  return shorten(name, BRIEF_NAME_LENGTH);
}

/** A link without the parts that tell a reader nothing. */
export function formatLink(link: string): string {
  return link.replace(/^(https?:\/\/(www\.)?|mailto:|tel:)|\/$/gi, '');
}

export function formatTags(tags: string[]): string {
  return tags.join(' · ');
}

/** It says 100 only once all is done. */
export function percentDone(done: number, total: number): number {
  return total > 0 ? Math.min(100, Math.floor((done * 100) / total)) : 0;
}

export function formatNumber(value: number, maximumFractionDigits: number = 0): string {
  return value.toLocaleString(i18n.locale, { maximumFractionDigits });
}

export function formatDate(iso: string): string {
  return new Date(iso).toLocaleDateString(i18n.locale, { year: 'numeric', month: 'short', day: 'numeric' });
}

export function formatBytes(bytes: number): string {
  if (bytes >= 1e9) return `${formatNumber(bytes / 1e9, 1)} GB`;
  if (bytes >= 1e6) return `${formatNumber(bytes / 1e6, 1)} MB`;
  return `${formatNumber(Math.ceil(bytes / 1e3))} KB`;
}
