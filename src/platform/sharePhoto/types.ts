export interface PhotoSharing {
  /** Whether this system's share sheet takes a photo with text beside it, a photo alone, or no photo. */
  photoSupport(): 'with-text' | 'alone' | 'none';
  /** Opens the share sheet with a stored photo. Cancelling it is no error. */
  sharePhoto(content: { file: string; title: string; text: string }): Promise<void>;
}
