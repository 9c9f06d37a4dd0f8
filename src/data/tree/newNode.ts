import type { ItemText, NodeType, StoredPhoto } from '@/core/records';
import { cleanItemText } from '@/core/text/itemText';
import { NO_CONTENTS, type Contents } from '@/core/tree/contents';

import type { NodeDocument } from '../schema/documents';

const EMPTY_GROUP: Contents = { ...NO_CONTENTS, levels: [1] };

/** The fields of an item that follow from its photos. */
export function photoFields(photos: StoredPhoto[]): Pick<NodeDocument, 'thumbFile' | 'contents'> {
  const photoBytes = photos.reduce((sum, photo) => sum + photo.bytes, 0);
  return {
    thumbFile: photos[0]?.thumbFile ?? null,
    contents: { items: 1, photos: photos.length, photoBytes, levels: [] },
  };
}

interface NewNode {
  id: string;
  type: NodeType;
  parentId: string;
  text: Partial<ItemText>;
  createdAt: string;
  photos?: StoredPhoto[];
}

export function newNode({ id, type, parentId, text, createdAt, photos = [] }: NewNode): NodeDocument {
  return {
    id,
    type,
    parentId,
    sortKey: 1,
    ...cleanItemText(type === 'group' ? { name: text.name } : text),
    createdAt,
    updatedAt: createdAt,
    groupCount: 0,
    itemCount: 0,
    layout: 'list',
    ...(type === 'group' ? { thumbFile: null, contents: EMPTY_GROUP } : photoFields(photos)),
  };
}
