import { useRef, type RefObject } from 'react';
import type { FocusEvent, ScrollViewInstance, ScrollViewProps, ViewInstance } from 'react-native';

/** Room for a field's label above it and its error below it. */
const MARGIN = 36;

interface FieldInView {
  scroller: RefObject<ScrollViewInstance | null>;
  /** For the one view that fills the scroll view. */
  content: RefObject<ViewInstance | null>;
  scrollProps: ScrollViewProps;
  onFieldFocus: (event: FocusEvent) => void;
  onFieldBlur: () => void;
}

/** Scrolls to the field being typed in when the keyboard shrinks the form or the field grows. iOS does neither. */
export function useFieldInView(): FieldInView {
  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const field = useRef<ViewInstance | null>(null);
  const view = useRef({ top: 0, height: 0 });

  const reveal = (): void => {
    if (!content.current) return;
    field.current?.measureLayout(content.current, (_x, y, _width, fieldHeight) => {
      const { top, height } = view.current;
      // When both ends cannot show, the end wins: that is where people type.
      const wanted = Math.max(0, Math.min(top, y - MARGIN), y + fieldHeight + MARGIN - height);
      if (height > 0 && wanted !== top) scroller.current?.scrollTo({ y: wanted, animated: false });
    });
  };

  return {
    scroller,
    content,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: (event) => void (view.current.top = event.nativeEvent.contentOffset.y),
      onContentSizeChange: reveal,
      onLayout(event) {
        view.current.height = event.nativeEvent.layout.height;
        reveal();
      },
    },
    onFieldFocus(event) {
      field.current = event.target as ViewInstance;
      // A field that takes the focus as it appears cannot be measured yet.
      requestAnimationFrame(reveal);
    },
    onFieldBlur: () => void (field.current = null),
  };
}
