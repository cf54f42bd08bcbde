import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { DURATIONS_MS } from '../theme';

interface SheetControls {
  /** Shows sheet, an element that renders a Sheet, above every screen. */
  openSheet: (sheet: ReactElement) => void;
  closeSheet: () => void;
}

interface SheetState {
  sheet: ReactElement | null;
  /** False while the sheet animates out. */
  isOpen: boolean;
  /** Increases with each opening, so that every sheet mounts afresh. */
  key: number;
}

export const SHEET_TITLE_ID = 'sheet-title';

const SheetControlsContext = createContext<SheetControls>({
  openSheet: () => {},
  closeSheet: () => {},
});
export const IsSheetOpenContext = createContext(false);

export function useSheetControls(): SheetControls {
  return use(SheetControlsContext);
}

/** Mounts at most one sheet, and only while it is visible. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [{ sheet, isOpen, key }, setState] = useState<SheetState>({
    sheet: null,
    isOpen: false,
    key: 0,
  });

  const controls = useMemo<SheetControls>(
    () => ({
      openSheet: (nextSheet) => {
        Keyboard.dismiss();
        setState((state) => ({ sheet: nextSheet, isOpen: true, key: state.key + 1 }));
      },
      closeSheet: () => setState((state) => ({ ...state, isOpen: false })),
    }),
    [],
  );

  useEffect(() => {
    if (isOpen || sheet === null) return undefined;
    const timer = setTimeout(
      () => setState((state) => ({ ...state, sheet: null })),
      DURATIONS_MS.sheet,
    );
    return () => clearTimeout(timer);
  }, [isOpen, sheet]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      controls.closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, controls]);

  return (
    <SheetControlsContext value={controls}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {sheet !== null && (
        <View
          key={key}
          role="dialog"
          aria-modal={isOpen}
          aria-hidden={!isOpen}
          aria-labelledby={SHEET_TITLE_ID}
          onAccessibilityEscape={controls.closeSheet}
          pointerEvents={isOpen ? 'auto' : 'none'}
          style={styles.overlay}
        >
          <IsSheetOpenContext value={isOpen}>{sheet}</IsSheetOpenContext>
        </View>
      )}
    </SheetControlsContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
