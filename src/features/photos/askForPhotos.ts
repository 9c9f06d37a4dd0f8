import { t } from '@lingui/core/macro';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { Keyboard } from 'react-native';
import type { PickedPhoto } from '@/core/ports/imaging';
import { openSystemSettings, pickPhotos } from '@/platform/picker';
import type { PhotoSource } from '@/platform/picker/types';
import { leaveNote } from '@/platform/session';
import { confirm } from '@/ui/confirm';
import { choose } from '@/ui/menu';

/** What the photos are for, so that they still get there when Android kills the app behind its camera. */
export type Errand =
  | { kind: 'draft'; groupId: string; draftId: string }
  | { kind: 'search'; groupId: string }
  | { kind: 'many'; groupId: string };

interface Picked {
  photos: PickedPhoto[];
  /** How many more were chosen than the limit allows. */
  leftOut: number;
}

const NONE: Picked = { photos: [], leftOut: 0 };

async function explainDenial(source: PhotoSource): Promise<void> {
  const camera = source === 'camera';
  const wantsSettings = await confirm({
    title: camera ? t`Camera access is off` : t`Photo library access is off`,
    message: camera
      ? t`The app needs the camera to take a photo, which stays on this device. Allow it in Settings, or choose a photo from the library.`
      : t`The app needs the library to use a photo that you already have, which stays on this device. Allow it in Settings, or use the camera.`,
    action: t`Open Settings`,
  });
  if (!wantsSettings || (await openSystemSettings())) return;
  await confirm({
    title: t`Allow it in your browser`,
    message: t`A web page cannot open the browser’s settings. Select the icon beside the address, open the site’s settings, and allow the camera.`,
  });
}

export async function pickFrom(source: PhotoSource, limit: number, errand: Errand): Promise<Picked> {
  // A full disk must not keep the camera shut.
  await leaveNote(errand).catch(() => undefined);
  const result = await pickPhotos(source, limit);
  if (result.status === 'denied') await explainDenial(source);
  return result.status === 'picked' ? result : NONE;
}

/** Offers Camera or Library. No photos come back when the user cancels or access is denied. */
export async function askForPhotos(title: string, limit: number, errand: Errand): Promise<Picked> {
  Keyboard.dismiss();
  const source = await choose(title, [
    { value: 'camera', label: t`Camera`, glyph: Camera },
    { value: 'library', label: t`Library`, glyph: Images },
  ]);
  return source ? pickFrom(source, limit, errand) : NONE;
}
