import type { FileStore } from '@/core/ports/files';

export interface Files {
  files: FileStore;
  /** An address at which an image component can show a stored file. Undefined while it loads, and for null. */
  usePhotoUri(name: string | null): string | undefined;
  /** Asks the system never to evict the app's data, and says whether it agreed. */
  requestPersistence(): Promise<boolean>;
}
