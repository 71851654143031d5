import { createContext, useEffect, useRef, useState } from 'react';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** The distance kept above an error message, so that its field is visible too. */
const FIELD_OFFSET = 180;

/** The views of the error messages that a form currently shows. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

interface ScrollToFirstError {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  errorViews: Set<View>;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(ancestor, (_left, top) => resolve(top)),
  );
}

/** Scrolls to the topmost view in `errorViews` each time `submitCount` changes. */
export function useScrollToFirstError(submitCount: number): ScrollToFirstError {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    async function scrollToFirstError(): Promise<void> {
      const content = contentRef.current;
      if (submitCount === 0 || !content || errorViews.size === 0) {
        return;
      }
      const tops = await Promise.all(
        [...errorViews].map(view => measureTop(view, content)),
      );
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, Math.min(...tops) - FIELD_OFFSET),
      });
    }

    // The messages of this submission are laid out by the next frame.
    const frameId = requestAnimationFrame(scrollToFirstError);
    return () => cancelAnimationFrame(frameId);
  }, [submitCount, errorViews]);

  return { scrollViewRef, contentRef, errorViews };
}
