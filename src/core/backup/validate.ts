import { MAX_IMAGES } from '../limits';
import { cleanItemText, itemTextProblems } from '../text/itemText';
import type { BackupNode, BackupPhoto, BackupSettings } from './format';

/** Plain checks, because a restore runs them twice for each of 100,000 nodes. The store validates again on writing. */
type Fields = Record<string, unknown>;

const MAX_ID_LENGTH = 64;

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;
const isText = (value: unknown): value is string => typeof value === 'string';
const isId = (value: unknown): boolean => isText(value) && value.length > 0 && value.length <= MAX_ID_LENGTH;
const isCount = (value: unknown): boolean => Number.isSafeInteger(value) && (value as number) > 0;
const isLayout = (value: unknown): boolean => value === 'list' || value === 'grid';

export function isDate(value: unknown): value is string {
  return isText(value) && /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(value) && !Number.isNaN(Date.parse(value));
}

export function isSettings(value: unknown): value is BackupSettings {
  return (
    isFields(value) &&
    ['strict', 'standard', 'loose'].includes(value.sensitivity as string) &&
    ['system', 'en', 'ja'].includes(value.language as string) &&
    isLayout(value.layout)
  );
}

function isPhoto(value: unknown): value is BackupPhoto {
  return (
    isFields(value) &&
    [value.file, value.thumbnail].every(isText) &&
    [value.width, value.height, value.bytes].every(isCount)
  );
}

function hasNodeShape(value: unknown): value is BackupNode {
  return (
    isFields(value) &&
    isId(value.id) &&
    (value.parentId === null || isId(value.parentId)) &&
    (value.origin === undefined || isId(value.origin)) &&
    (value.type === 'group' || value.type === 'item') &&
    [value.name, value.description, value.link, value.fullText].every(isText) &&
    Array.isArray(value.tags) &&
    value.tags.every(isText) &&
    isDate(value.createdAt) &&
    isDate(value.updatedAt) &&
    isLayout(value.layout) &&
    Array.isArray(value.photos) &&
    value.photos.length <= (value.type === 'item' ? MAX_IMAGES : 0) &&
    value.photos.every(isPhoto)
  );
}

/** The node with its text in the stored form, or null when the app could not hold it. */
export function toBackupNode(value: unknown): BackupNode | null {
  if (!hasNodeShape(value)) return null;
  const text = cleanItemText(value);
  return Object.keys(itemTextProblems(text)).length === 0 ? { ...value, ...text } : null;
}
