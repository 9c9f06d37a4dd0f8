import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { photoUri } from '@/platform/files/sandbox';
import type { PhotoSharing } from './types';

// React Native's Share takes a file only on iOS, and expo-sharing takes no text.
export const { photoSupport, sharePhoto }: PhotoSharing = {
  photoSupport: () => (Platform.OS === 'ios' ? 'with-text' : 'alone'),
  async sharePhoto({ file, title, text }) {
    if (Platform.OS === 'ios') await Share.share({ message: text, url: photoUri(file) }, { subject: title });
    else await shareAsync(photoUri(file), { mimeType: 'image/jpeg', dialogTitle: title });
  },
};
