/** A browser rejects when the user closes its share sheet or its folder chooser. That gives null here. */
export function unlessDismissed<T>(dialog: Promise<T>): Promise<T | null> {
  return dialog.catch((error: unknown) => {
    if (error instanceof DOMException && error.name === 'AbortError') return null;
    throw error;
  });
}
