import { useEffect, useEffectEvent } from 'react';

import { unlessDismissed } from '../browserDialogs';
import type { IncomingShare, ShareText, UseIncomingShares } from './types';

const isTextField = (target: EventTarget | null): boolean =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

/** A dragged link brings its label as HTML. A parsed document runs no script and loads nothing. */
function linkLabel(data: DataTransfer, link: string): string | undefined {
  const { links } = new DOMParser().parseFromString(data.getData('text/html'), 'text/html');
  const label = [...links].find(({ href }) => href === link)?.textContent.trim();
  return label && label !== link ? label : undefined;
}

function readTransfer(data: DataTransfer): IncomingShare | null {
  // Files that are no images come too, so that the editor can refuse them by name.
  const photos = [...data.files].map((file) => ({ uri: URL.createObjectURL(file), name: file.name }));
  // A file manager sends a file's name or path as text beside it.
  if (photos.length > 0) return { text: '', photos };
  const text = (data.getData('text/plain') || data.getData('text/uri-list')).trim();
  return text ? { text, title: linkLabel(data, text), photos } : null;
}

export const useIncomingShares: UseIncomingShares = (handler) => {
  const deliver = useEffectEvent(handler);
  useEffect(() => {
    let draggingOwnContent = false;
    const belongsToField = ({ target }: Event, data: DataTransfer): boolean =>
      isTextField(target) && !data.types.includes('Files');

    const onPaste = (event: ClipboardEvent): void => {
      const data = event.clipboardData;
      if (!data || (isTextField(event.target) && data.types.includes('text/plain'))) return;
      take(event, data);
    };
    const onDrag = (event: DragEvent): void => {
      const data = event.dataTransfer;
      if (!data || draggingOwnContent || belongsToField(event, data)) return;
      // Otherwise the browser leaves the app to show whatever was dropped.
      event.preventDefault();
      if (event.type === 'drop') take(event, data);
    };
    const take = (event: Event, data: DataTransfer): void => {
      const share = readTransfer(data);
      if (!share) return;
      event.preventDefault();
      deliver(share);
    };

    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('paste', onPaste, { signal });
    document.addEventListener('dragover', onDrag, { signal });
    document.addEventListener('drop', onDrag, { signal });
    document.addEventListener('dragstart', (event) => (draggingOwnContent = !event.defaultPrevented), { signal });
    document.addEventListener('dragend', () => (draggingOwnContent = false), { signal });
    return () => listening.abort();
  }, []);
};

export const shareText: ShareText = async ({ title, text }) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  return (await unlessDismissed(navigator.share({ title, text }))) === null ? 'cancelled' : 'shared';
};
