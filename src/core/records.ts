export type NodeType = 'group' | 'item';
export type GroupLayout = 'list' | 'grid';
export type Sensitivity = 'strict' | 'standard' | 'loose';
export type Language = 'system' | 'en' | 'ja';
export type AdConsent = 'unknown' | 'granted' | 'denied';
export type IndexState = 'pending' | 'ready' | 'failed';

/** What a person writes about an item. Absent text is the empty string. */
export interface ItemText {
  name: string;
  description: string;
  link: string;
  tags: string[];
  /** Imported text that was too long for the name or the description, kept whole. */
  fullText: string;
}

/** A group or an item. Groups leave the item's text, all but the name, empty. */
export interface TreeNode extends ItemText {
  id: string;
  type: NodeType;
  /** Top-level nodes have `Settings.rootId` here. */
  parentId: string;
  sortKey: number;
  createdAt: string;
  updatedAt: string;
  /** The first image's thumbnail, copied here so that a list needs no second query. */
  thumbFile: string | null;
  /** Direct children. */
  groupCount: number;
  itemCount: number;
  layout: GroupLayout;
  /** What the file that this node came from called it, so that the same file adds nothing a second time. */
  origin?: string;
}

/** A photo whose files are in the app's sandbox. File names are relative, because iOS moves the sandbox. */
export interface StoredPhoto {
  id: string;
  file: string;
  thumbFile: string;
  width: number;
  height: number;
  /** Of both files together. */
  bytes: number;
}

export interface ItemImage extends StoredPhoto {
  itemId: string;
  order: number;
  indexState: IndexState;
}

export interface Settings {
  /** The unnamed group that holds the top level. Replacing the collection from a backup swaps this one value. */
  rootId: string;
  sensitivity: Sensitivity;
  language: Language;
  adConsent: AdConsent;
  lastGroupId: string | null;
  lastBackupAt: string | null;
  backupReminderDismissedAt: string | null;
}

/** The editor's state. A new item gets its id when the editor opens, so saving twice makes one item. */
export interface ItemDraft extends ItemText {
  id: string;
  parentId: string;
  photos: StoredPhoto[];
}
