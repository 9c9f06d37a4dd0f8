import type { ItemImage, Settings, TreeNode } from '@/core/records';
import type { Contents } from '@/core/tree/contents';

/** The parents that are no node. A subtree is hidden or shown by changing the parent of its top node alone. */
export const Anchor = {
  /** Holds the root and nothing else. A node is live when its ancestors lead here. */
  live: ':live',
  trash: ':trash',
  staged: ':staged',
  purging: ':purging',
} as const;

export function isAnchor(parentId: string): boolean {
  return parentId.startsWith(':');
}

export interface NodeDocument extends TreeNode {
  /** Of the whole subtree, this node included. */
  contents: Contents;
  /** Its row in the text index. */
  textRow?: number;
  /** Where a node in the trash came from. Its own `sortKey` is then the trash clock's reading when it was deleted. */
  deletedFrom?: { parentId: string; sortKey: number };
}

export interface ImageDocument extends ItemImage {
  addedAt: string;
  /** How often indexing has begun without ending. */
  attempts: number;
}

/** Its bytes are in the tables `feature_vectors` and `feature_details`, under the same id. */
export interface FeatureDocument {
  id: string;
  imageId: string;
  algoVersion: number;
}

export const SETTINGS_ID = 'settings';

export interface SettingsDocument extends Settings {
  id: string;
}

export function toNode(node: NodeDocument): TreeNode {
  return {
    id: node.id,
    type: node.type,
    parentId: node.parentId,
    sortKey: node.sortKey,
    name: node.name,
    description: node.description,
    link: node.link,
    tags: node.tags,
    fullText: node.fullText,
    createdAt: node.createdAt,
    updatedAt: node.updatedAt,
    thumbFile: node.thumbFile,
    groupCount: node.groupCount,
    itemCount: node.itemCount,
    layout: node.layout,
    ...(node.origin !== undefined && { origin: node.origin }),
  };
}

export function toImage(image: ImageDocument): ItemImage {
  const { id, file, thumbFile, width, height, bytes, itemId, order, indexState } = image;
  return { id, file, thumbFile, width, height, bytes, itemId, order, indexState };
}

export function toSettings(settings: SettingsDocument): Settings {
  const { rootId, sensitivity, language, adConsent, lastGroupId, lastBackupAt, backupReminderDismissedAt } = settings;
  return { rootId, sensitivity, language, adConsent, lastGroupId, lastBackupAt, backupReminderDismissedAt };
}
