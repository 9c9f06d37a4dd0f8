import type { Message } from '../errors';
import type { ItemText, NodeType } from '../records';

export const MAX_FILE_MB = 100;
export const MAX_ROWS = 200_000;
/** Of one entry's fields together, in UTF-16 units. Far above any note, and still quick to store and to search. */
export const MAX_ENTRY_LENGTH = 100_000;

export interface ImportedNode extends ItemText {
  type: NodeType;
  /** Null at the file's top level. */
  parent: ImportedNode | null;
  /** The same for the same entry of the same file, so that importing it again adds nothing. */
  origin: string;
  createdAt?: string;
}

export interface Skipped {
  what: string;
  why: Message;
}

/** What a file becomes. Parents come before their children, and siblings in the file's order. */
export interface ImportPlan {
  nodes: ImportedNode[];
  skipped: Skipped[];
  notices: Message[];
  /** Of the deepest group. */
  depth: number;
}

export function pathOf(group: ImportedNode | null): string[] {
  return group ? [...pathOf(group.parent), group.name] : [];
}

export function fileStem(fileName: string): string {
  return fileName.replace(/\.[a-z]+$/i, '');
}
