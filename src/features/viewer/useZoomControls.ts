import { useIsFocused } from 'expo-router';
import { useRef, type RefObject } from 'react';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { useDesktopInput } from '@/platform/desktop';

export const MAX_ZOOM = 4;
const ZOOM_STEP = 1.6;
const PAN_STEP = 80;
/** How far the wheel turns to double the size. */
const WHEEL_DOUBLING = 300;
const ARROWS: Record<string, [x: number, y: number] | undefined> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

interface ZoomControls {
  gallery: RefObject<GalleryRefType | null>;
  zoomIn(): void;
  zoomOut(): void;
  turn(step: number): void;
}

/** What the gallery's gestures do, for buttons, the keyboard and the mouse wheel. */
export function useZoomControls(index: number, count: number, onClose: () => void): ZoomControls {
  const gallery = useRef<GalleryRefType>(null);

  /** The point `x`, `y` from the middle stays where it is. */
  const zoomBy = (factor: number, x: number = 0, y: number = 0): void => {
    if (!gallery.current) return;
    const { scale, translateX, translateY } = gallery.current.getState();
    const growth = Math.min(MAX_ZOOM, Math.max(1, scale * factor)) / scale;
    gallery.current.setTransformState({
      scale: scale * growth,
      translateX: x - (x - translateX) * growth,
      translateY: y - (y - translateY) * growth,
    });
  };
  const turn = (step: number): void => gallery.current?.setIndex((index + step + count) % count);
  const followArrow = ([x, y]: [number, number]): void => {
    if (!gallery.current) return;
    const { scale, translateX, translateY } = gallery.current.getState();
    if (scale <= 1.01) return turn(x);
    gallery.current.setTransformState({
      scale,
      translateX: translateX - x * PAN_STEP,
      translateY: translateY - y * PAN_STEP,
    });
  };

  useDesktopInput(useIsFocused(), {
    onWheel: (delta, x, y) => zoomBy(2 ** (-delta / WHEEL_DOUBLING), x, y),
    onKey(key) {
      const arrow = ARROWS[key];
      if (arrow) followArrow(arrow);
      else if (key === '+' || key === '=') zoomBy(ZOOM_STEP);
      else if (key === '-') zoomBy(1 / ZOOM_STEP);
      else if (key === '0') zoomBy(0);
      else if (key === 'Escape') onClose();
      else return false;
      return true;
    },
  });

  return { gallery, turn, zoomIn: () => zoomBy(ZOOM_STEP), zoomOut: () => zoomBy(1 / ZOOM_STEP) };
}
