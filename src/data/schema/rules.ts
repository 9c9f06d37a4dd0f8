import Joi from 'joi';

import { MAX_IMAGES } from '@/core/limits';
import { itemTextProblems } from '@/core/text/itemText';

import { isAnchor, type NodeDocument } from './documents';

const id = Joi.string().max(128);
const text = Joi.string().allow('');
// Most counts are 0 or 1, and joi passes a listed value without running the rules.
const count = Joi.number().integer().min(0).allow(0, 1);
const date = Joi.string().pattern(/^[+-]?\d{4,6}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/);
const fileName = Joi.string().pattern(/^\w[\w.-]*$/);

const itemText = { name: text, description: text, link: text, tags: Joi.array().items(text), fullText: text };
const photo = { id, file: fileName, thumbFile: fileName, width: count, height: count, bytes: count };

function checkText(node: NodeDocument, helpers: Joi.CustomHelpers): NodeDocument | Joi.ErrorReport {
  const isUnnamedRoot = node.type === 'group' && node.name === '' && isAnchor(node.parentId);
  const [problem] = isUnnamedRoot ? [] : Object.values(itemTextProblems(node));
  return problem ? helpers.error('any.invalid', { problem }) : node;
}

// Fields that a schema does not name are RxDB's own.
const record = Joi.object().prefs({ convert: false, presence: 'required', allowUnknown: true });

export const RULES = {
  nodes: record
    .keys({
      ...itemText,
      id,
      type: Joi.valid('group', 'item'),
      parentId: id,
      sortKey: Joi.number(),
      createdAt: date,
      updatedAt: date,
      thumbFile: fileName.allow(null),
      groupCount: count,
      itemCount: count,
      layout: Joi.valid('list', 'grid'),
      origin: Joi.string().optional(),
      contents: Joi.object({ items: count, photos: count, photoBytes: count, levels: Joi.array().items(count) }),
      textRow: count.optional(),
      deletedFrom: Joi.object({ parentId: id, sortKey: Joi.number() }).optional(),
    })
    .custom(checkText),
  images: record.keys({
    ...photo,
    itemId: id,
    order: count.less(MAX_IMAGES),
    indexState: Joi.valid('pending', 'ready', 'failed'),
    addedAt: date,
    attempts: count,
  }),
  features: record.keys({ id, imageId: id, algoVersion: count }),
  settings: record.keys({
    id,
    rootId: id,
    sensitivity: Joi.valid('strict', 'standard', 'loose'),
    language: Joi.valid('system', 'en', 'ja'),
    adConsent: Joi.valid('unknown', 'granted', 'denied'),
    lastGroupId: id.allow(null),
    lastBackupAt: date.allow(null),
    backupReminderDismissedAt: date.allow(null),
  }),
  // A draft is kept as typed, so the limits on text do not apply yet.
  drafts: record.keys({ ...itemText, id, parentId: id, photos: Joi.array().items(Joi.object(photo)) }),
};
