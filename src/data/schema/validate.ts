import { UserError, type Message } from '@/core/errors';
import { MAX_IMAGES } from '@/core/limits';

export const TOO_MANY_PHOTOS: Message = /* i18n */ {
  id: 'item.tooManyPhotos',
  message: 'An item can have at most {limit} photos.',
  values: { limit: MAX_IMAGES },
};

type Rules = typeof import('./rules').RULES;
let rules: Rules | undefined;

/** Throws a UserError for text past its limits. joi's own messages quote the record, so they never leave here. */
export function validate(kind: keyof Rules, value: object): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- joi is slow to set up, and a start only reads.
  rules ??= require('./rules').RULES as Rules;
  const detail = rules[kind].validate(value).error?.details[0];
  if (!detail) return;
  const problem = detail.context?.problem as Message | undefined;
  throw problem ? new UserError(problem) : new Error(`Invalid record in ${kind}: ${detail.path[0]} (${detail.type})`);
}
