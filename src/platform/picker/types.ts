import type { PickedPhoto } from '@/core/ports/imaging';

export type PhotoSource = 'camera' | 'library';

export type PickResult =
  | {
      status: 'picked';
      photos: PickedPhoto[];
      /** How many more were chosen than the limit allows. A browser's chooser cannot enforce one. */
      leftOut: number;
    }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface Picker {
  pickPhotos(source: PhotoSource, limit: number): Promise<PickResult>;
  /** What the camera or the library returned after Android had killed the app. Answers once. */
  pendingPhotos(): Promise<PickedPhoto[]>;
  /** False in a browser, whose site settings a page cannot open. */
  openSystemSettings(): Promise<boolean>;
}
