import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { useEffect, useEffectEvent } from 'react';
import { AppState, Linking, Share } from 'react-native';

import type { PickedPhoto } from '@/core/ports/imaging';
import { createSerial } from '@/core/serial';
import { captureException } from '@/platform/monitoring';

import { isShareLink } from './systemLink';
import type { IncomingShare, ShareText, UseIncomingShares } from './types';

/** Marks the payload that patches/expo-sharing adds. */
const TITLE_TYPE = 'text/x-title';

const inbox = (): Directory => new Directory(Paths.cache, 'shared');
const isText = ({ shareType }: SharePayload): boolean => shareType === 'text' || shareType === 'url';

/** iOS deletes a shared file when the share is cleared, and Android lends it only for a while. */
async function keepPhoto({ value: uri }: SharePayload): Promise<PickedPhoto> {
  const original = new File(uri);
  const copy = new File(inbox(), randomUUID());
  try {
    inbox().create({ idempotent: true });
    await original.copy(copy);
    return { uri: copy.uri, name: original.name };
  } catch {
    // Reading it fails again in the editor, which then names the file. The other photos still arrive.
    return { uri, name: original.name };
  }
}

// Not expo-sharing's own hook: that one requests every shared link from the network to learn its type.
async function collectShare(): Promise<IncomingShare | null> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  const photos: PickedPhoto[] = [];
  for (const payload of payloads) if (!isText(payload)) photos.push(await keepPhoto(payload));
  clearSharedPayloads();

  const texts = payloads.filter(isText);
  const body = texts.filter(({ mimeType }) => mimeType !== TITLE_TYPE).map(({ value }) => value);
  const title = texts.find(({ mimeType, value }) => mimeType === TITLE_TYPE && !body.includes(value))?.value;
  return { text: body.join('\n'), title, photos };
}

/** The copies are originals, location included, so they do not outlive the run that took them in. */
async function emptyInbox(): Promise<void> {
  if (inbox().exists) inbox().delete();
}

export const useIncomingShares: UseIncomingShares = (handler) => {
  const deliver = useEffectEvent(handler);
  useEffect(() => {
    // One share raises both events. Taking turns lets the second find it already cleared.
    const inTurn = createSerial();
    inTurn(emptyInbox).catch(captureException);
    const check = (): void => {
      inTurn(collectShare)
        .then((share) => share && deliver(share))
        .catch(captureException);
    };
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => isShareLink(url) && check()),
      AppState.addEventListener('change', (state) => state === 'active' && check()),
    ];
    check();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
};

export const shareText: ShareText = async ({ title, text }) => {
  const { action } = await Share.share({ title, message: text }, { subject: title });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
};
