export interface SomeFile {
  name: string;
  bytes: Uint8Array;
}

/** The user and the system around the app. A browser and a pretended phone each play this part. */
export interface Device {
  /** The answer to the next photo or file picker. Null cancels it. */
  willChoose(files: SomeFile[] | null): Promise<void>;
  willChooseFolder(chooses: boolean): Promise<void>;
  deleteChosenFolder(name: string): Promise<void>;
  denyCamera(): Promise<void>;
  /** Through the share sheet, or by dropping on the page. */
  shareIn(share: { link?: string; title?: string; files?: SomeFile[] }): Promise<void>;
  sharedText(): Promise<string>;
  /** The photo that `share` puts in the share sheet. */
  sharedPhoto(share: () => Promise<void>): Promise<Uint8Array>;
  /** The file that `deliver` hands to the user. */
  receive(deliver: () => Promise<unknown>): Promise<SomeFile>;
  /** Reads an address that the platform gave out. */
  read(uri: string): Promise<Uint8Array>;
  /** Mounts a hook, and returns a function that gives its latest result. */
  mount<T>(useHook: () => T): Promise<() => T>;
  picture(name: PictureName): Promise<SomeFile>;
  /** What an independent decoder sees in a JPEG. */
  inspect(jpeg: Uint8Array): Promise<{ format: string; size: number[]; hasExif: boolean; corner: string }>;
}

export type PictureName = 'scene.jpg' | 'other.jpg' | 'turned.jpg' | 'transparent.png';

/** What every version of a platform interface must do. `observe` returns plain data, so it can cross from a browser. */
export interface Contract {
  title: string;
  observe(device: Device): Promise<unknown>;
  expected: unknown;
}
