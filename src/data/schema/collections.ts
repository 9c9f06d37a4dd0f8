import type { RxCollection, RxJsonSchema } from 'rxdb/plugins/core';

import type { FeatureDocument, ImageDocument, NodeDocument, SettingsDocument } from './documents';

export interface Documents {
  nodes: NodeDocument;
  images: ImageDocument;
  features: FeatureDocument;
  settings: SettingsDocument;
}

export type CollectionName = keyof Documents;
export type Collections = { [Name in CollectionName]: RxCollection<Documents[Name]> };

type Schema = RxJsonSchema<Record<string, unknown>>;

const text = { type: 'string', maxLength: 128 } as const;
const common = { version: 0, type: 'object', primaryKey: 'id' } as const;

/** RxDB needs to know only the keys and indexes. Every field's rules are in validate.ts. */
export const COLLECTIONS: Record<CollectionName, { schema: Schema }> = {
  nodes: {
    schema: {
      ...common,
      properties: { id: text, parentId: text, type: text, sortKey: { type: 'number' }, updatedAt: text, origin: text },
      required: ['parentId', 'type', 'sortKey', 'updatedAt'],
      indexes: [['parentId', 'type', 'sortKey'], ['type', 'updatedAt'], 'origin'],
    },
  },
  images: {
    schema: {
      ...common,
      properties: { id: text, itemId: text, order: { type: 'integer' }, indexState: text, addedAt: text },
      required: ['itemId', 'order', 'indexState', 'addedAt'],
      indexes: [
        ['itemId', 'order'],
        ['indexState', 'addedAt'],
      ],
    },
  },
  features: {
    schema: { ...common, properties: { id: text, imageId: text }, required: ['imageId'], indexes: ['imageId'] },
  },
  settings: { schema: { ...common, properties: { id: text } } },
};
