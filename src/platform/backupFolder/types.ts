import type { FolderRun } from '@/core/backup/folder';
import type { BackupFolder } from '@/core/ports/bytes';

export interface ChosenFolder extends BackupFolder {
  name: string;
  lastRun: FolderRun | null;
  rememberRun(run: FolderRun): Promise<void>;
  /** A browser may want the user's consent again in a new visit. Call it straight from a tap. */
  requestAccess(): Promise<void>;
}

export interface BackupFolders {
  /** False where the platform grants no lasting access to a folder. */
  canChooseFolder: boolean;
  /**
   * Lets the user pick a place, and makes a new folder of this name there, so that no earlier backup is ever
   * written over. False when the user cancels.
   */
  chooseFolder(name: string): Promise<boolean>;
  chosenFolder(): Promise<ChosenFolder | null>;
  /** Leaves the files where they are. */
  forgetFolder(): Promise<void>;
}
