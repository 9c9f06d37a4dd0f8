import type { GroupLayout, ItemText, Language, NodeType, Sensitivity } from '../records';

/** The backup format. docs/backup.md describes it, and every released version must stay readable. */
export const FORMAT = 'personal-favorites-organizer';
export const FORMAT_VERSION = 1;
export const COLLECTION_FILE = 'collection.json';
export const INDEX_FILE = 'index.html';

/** Ad consent belongs to a device, so it is not here. */
export interface BackupSettings {
  sensitivity: Sensitivity;
  language: Language;
  /** Of the top level. */
  layout: GroupLayout;
}

export interface BackupHeader {
  createdAt: string;
  settings: BackupSettings;
}

export interface BackupPhoto {
  file: string;
  thumbnail: string;
  width: number;
  height: number;
  /** Of both files together. */
  bytes: number;
}

export interface BackupNode extends ItemText {
  id: string;
  /** Null at the top level. */
  parentId: string | null;
  type: NodeType;
  /** What an imported or restored node was known by before. */
  origin?: string;
  createdAt: string;
  updatedAt: string;
  layout: GroupLayout;
  photos: BackupPhoto[];
}

export function photoPaths(photoId: string): Pick<BackupPhoto, 'file' | 'thumbnail'> {
  return { file: `photos/${photoId}.jpg`, thumbnail: `thumbnails/${photoId}.jpg` };
}

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;
}

export function leavesFolder(path: string): boolean {
  return /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i.test(path);
}
