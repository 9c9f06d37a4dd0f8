// The page that e2e/contracts.spec.ts opens: the contracts on the web's versions, with a browser as the device.
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { contracts } from './all';
import type { Device } from './types';

/** What only the test runner can do. */
const runner =
  (name: string) =>
  (...args) =>
    globalThis.askRunner(name, ...args);

const pickedFolder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('picked', { create: true });

const device: Device = {
  willChoose: runner('willChoose'),
  picture: runner('picture'),
  inspect: runner('inspect'),
  // Automation cannot answer the folder dialog, but a folder in the origin's own storage is a real handle.
  async willChooseFolder(chooses) {
    globalThis.showDirectoryPicker = () =>
      chooses ? pickedFolder() : Promise.reject(new DOMException('', 'AbortError'));
  },
  deleteChosenFolder: async (name) => (await pickedFolder()).removeEntry(name, { recursive: true }),
  denyCamera: runner('denyCamera'),
  async shareIn({ link, title, files = [] }) {
    const dataTransfer = new DataTransfer();
    if (link) dataTransfer.setData('text/uri-list', link);
    if (title) dataTransfer.setData('text/html', `<a href="${link}">${title}</a>`);
    for (const { name, bytes } of files) dataTransfer.items.add(new File([bytes], name));
    document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true, cancelable: true }));
  },
  sharedText: () => navigator.clipboard.readText(),
  async sharedPhoto(share) {
    let photo;
    navigator.share = async ({ files }) => void ([photo] = files);
    await share();
    return new Uint8Array(await photo.arrayBuffer());
  },
  receive: (deliver) => deliver().then(runner('downloaded')),
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  async mount(useHook) {
    let result;
    const Probe = () => void (result = useHook());
    flushSync(() => createRoot(document.createElement('div')).render(<Probe />));
    return () => result;
  },
};

// Some systems have a share sheet, which automation cannot close. Without one the text is copied.
delete Navigator.prototype.share;

globalThis.contracts = contracts.map(({ title, observe, expected }) => ({
  title,
  expected,
  observe: () => observe(device),
}));
