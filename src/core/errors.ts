/** A sentence for the user, in the shape that Lingui translates. Mark the literal with an i18n comment to extract it. */
export interface Message {
  id: string;
  message: string;
  values?: Record<string, string | number>;
}

/** A failure whose cause the user can be told. `Error.message` is only the id, so logs never hold the user's words. */
export class UserError extends Error {
  override name = 'UserError';

  constructor(
    readonly text: Message,
    options?: ErrorOptions,
  ) {
    super(text.id, options);
  }
}

export class Cancelled extends Error {
  override name = 'Cancelled';
}
