export const fileOf = (name: string, text: string) => ({ name, bytes: new TextEncoder().encode(text) });
export const textOf = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

/** The id of the message that a failure would show, "failed" where it has none, or "succeeded". */
export const outcomeOf = (work: Promise<unknown>) =>
  work.then(
    () => 'succeeded',
    (error) => error.text?.id ?? 'failed',
  );

export async function until<T>(read: () => T) {
  while (!read()) await new Promise((resolve) => setTimeout(resolve, 10));
  return read();
}
