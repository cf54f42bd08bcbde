import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '../theme';
import { useScrollProps } from './useScrollProps';

/** Sets the content offset that must stay above the keyboard, or clears it with null. */
export const KeepVisibleContext = createContext<(offset: number | null) => void>(() => {});

/** A scrolling column of cards that keeps the focused InputCard above the keyboard. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollProps = useScrollProps(SPACING.md);
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(Infinity);
  const visibleOffset = useRef<number | null>(null);

  const keepVisible = useCallback((offset: number | null): void => {
    visibleOffset.current = offset;
    if (offset === null) return;
    const minimumScrollOffset = offset + SPACING.sm - viewportHeight.current;
    if (minimumScrollOffset > scrollOffset.current)
      scrollView.current?.scrollTo({ y: minimumScrollOffset });
  }, []);

  return (
    <KeepVisibleContext value={keepVisible}>
      <ScrollView
        {...scrollProps}
        ref={scrollView}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewportHeight.current = nativeEvent.layout.height;
          keepVisible(visibleOffset.current);
        }}
      >
        {children}
      </ScrollView>
    </KeepVisibleContext>
  );
}
