import { t } from '@lingui/core/macro';
import Image from 'lucide-react-native/icons/image';
import Type from 'lucide-react-native/icons/type';
import type { StoredPhoto, TreeNode } from '@/core/records';
import { shareText } from '@/platform/share';
import { photoSupport, sharePhoto } from '@/platform/sharePhoto';
import { showDone } from '@/ui/feedback';
import { offer } from '@/ui/menu';

export async function shareItem({ name, description, link }: TreeNode, photo: StoredPhoto | undefined): Promise<void> {
  const content = { title: name, text: [name, description, link].filter(Boolean).join('\n') };
  const sendText = async (): Promise<void> => {
    if ((await shareText(content)) === 'copied') showDone(t`Copied to the clipboard`);
  };
  const support = photoSupport();
  if (!photo || support === 'none') return sendText();
  const sendPhoto = (): Promise<void> => sharePhoto({ ...content, file: photo.file });
  if (support === 'with-text') return sendPhoto();
  return offer(t`Share`, [
    { label: t`Share the photo`, glyph: Image, value: sendPhoto },
    { label: t`Share the text`, glyph: Type, value: sendText },
  ]);
}
