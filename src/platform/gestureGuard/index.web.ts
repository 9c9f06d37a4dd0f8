import type { GestureGuard } from './types';

let active = false;
let swallowClick = false;

function preventWhileActive(event: Event): void {
  if (active && event.cancelable) event.preventDefault();
}

// A browser lets a touch be kept from scrolling only by a listener that was there before the touch began.
document.addEventListener('touchmove', preventWhileActive, { passive: false, capture: true });
document.addEventListener('contextmenu', preventWhileActive, true);
document.addEventListener('selectstart', preventWhileActive, true);

// A long list unmounts the lifted row as it scrolls on. The touch's events still go to that row, and no further, and
// the pointer is captured by nothing.
let pressed: Element[] = [];
document.addEventListener('pointerdown', (event) => (pressed = event.composedPath() as Element[]), true);
document.addEventListener(
  'touchstart',
  ({ target }) => target?.addEventListener('touchmove', preventWhileActive, { passive: false }),
  true,
);
document.addEventListener('lostpointercapture', ({ target, pointerId }) => {
  if (active && target === document) pressed.find((element) => element.isConnected)?.setPointerCapture(pointerId);
});

// Letting go after a drag or a swipe also clicks the row under the pointer.
for (const fresh of ['pointerdown', 'keydown']) document.addEventListener(fresh, () => (swallowClick = false), true);
document.addEventListener(
  'click',
  (event) => {
    // A screen reader's click has no pointer behind it, and a detail of 0.
    if (swallowClick && event.detail > 0) event.stopPropagation();
    swallowClick = false;
  },
  true,
);

export const gestureGuard: GestureGuard = {
  begin() {
    active = swallowClick = true;
  },
  end() {
    active = false;
  },
};
