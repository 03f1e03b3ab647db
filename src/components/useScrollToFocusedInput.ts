import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import {
  TextInput,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type View,
} from 'react-native';

/** The viewport resizes on each frame of the keyboard's animation; only its final height counts. */
const DEBOUNCE_MS = 120;
/** Keeps the field's border and one line of its error message visible. */
const BOTTOM_MARGIN = 40;

/**
 * Scrolls a sheet so that its focused input is above the footer. Gorhom lifts and shortens a sheet
 * for the keyboard, but does not scroll it. Returns props for the scroll view and its content view.
 */
export function useScrollToFocusedInput(footerHeight: number) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function scrollToInput() {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_inputLeft, inputTop, _inputWidth, inputHeight) => {
      const { offset, height } = viewportRef.current;
      const minOffset = inputTop + inputHeight + BOTTOM_MARGIN - (height - footerHeight);
      const nextOffset = Math.min(Math.max(offset, minOffset), inputTop);
      if (nextOffset !== offset) scrollRef.current?.scrollTo({ y: nextOffset, animated: false });
    });
  }

  function scheduleScroll() {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(scrollToInput, DEBOUNCE_MS);
  }

  return {
    scrollViewProps: {
      ref: scrollRef,
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scheduleScroll();
      },
    },
    // An input's focus event bubbles to this view.
    contentProps: { ref: contentRef, collapsable: false, onFocus: scheduleScroll },
  };
}
