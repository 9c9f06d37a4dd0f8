import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { View, type StyleProp } from 'react-native';
import { usePhotoUri } from '@/platform/files';

interface Props {
  /** A stored file's relative name. */
  file: string;
  /** Leave it out where text beside the photo already says what it is. */
  label?: string;
  fit?: 'cover' | 'contain';
  blur?: number;
  /** Keeps every pixel, for zooming. Phones otherwise decode just enough to fill the view. */
  sharp?: boolean;
  style?: StyleProp<ImageStyle>;
}

export function Photo({ file, label = '', fit = 'cover', blur, sharp, style }: Props): ReactElement {
  const uri = usePhotoUri(file);
  // In a browser, drawing an Image a second time measures the page.
  if (!uri) return <View style={style} />;
  // No disk cache: a purged photo must leave no copy behind.
  return (
    <Image
      source={{ uri }}
      alt={label}
      accessibilityLabel={label}
      contentFit={fit}
      blurRadius={blur}
      allowDownscaling={!sharp}
      cachePolicy="memory"
      recyclingKey={file}
      draggable={false}
      style={style}
    />
  );
}
