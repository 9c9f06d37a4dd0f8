import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingScreen } from '@/features/app/MissingScreen';
import { useItem } from '@/features/item/useItem';
import { Screen } from '@/ui/Screen';
import { Viewer } from './Viewer';

export function ViewerScreen(): ReactElement {
  const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
  const placed = useItem(id);
  if (placed === undefined) return <Screen />;
  if (placed === null || placed.images.length === 0) return <MissingScreen />;
  const start = Math.min(Math.max(0, parseInt(at ?? '', 10) || 0), placed.images.length - 1);
  return <Viewer item={placed.item} images={placed.images} start={start} />;
}
