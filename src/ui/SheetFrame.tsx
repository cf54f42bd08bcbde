import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, RADII, SPACING } from '../theme';
import { IsSheetOpenContext, useSheetControls } from './SheetHost';
import { createThemedStyles } from './themeContext';

const SCRIM_OPACITY = 0.55;
const ANIMATION = { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetFrameProps {
  /** 'content' fits the scroll view inside; 'full' fills the screen. */
  height: 'content' | 'full';
  children: ReactNode;
}

/** The scrim and the sliding panel of a sheet. */
export function SheetFrame({ height, children }: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const { closeSheet } = useSheetControls();
  const isOpen = use(IsSheetOpenContext);
  const topInset = useSafeAreaInsets().top + SPACING.xxl;
  const { height: windowHeight } = useWindowDimensions();
  const bottomSheet = useRef<BottomSheet>(null);
  // Runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: (animatedIndex.get() + 1) * SCRIM_OPACITY,
  }));

  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    bottomSheet.current?.close();
  }, [isOpen]);

  return (
    <>
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable
          tabIndex={-1}
          onPress={closeSheet}
          style={StyleSheet.absoluteFill}
          testID="sheet-scrim"
        />
      </Animated.View>
      <BottomSheet
        ref={bottomSheet}
        // By default the sheet is one "adjustable" element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableDynamicSizing={height === 'content'}
        enablePanDownToClose
        maxDynamicContentSize={windowHeight - topInset}
        snapPoints={height === 'full' ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={topInset}
        onClose={closeSheet}
      >
        {children}
      </BottomSheet>
    </>
  );
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  background: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: RADII.resultCard,
    borderTopRightRadius: RADII.resultCard,
  },
  handle: {
    alignSelf: 'center',
    width: 46,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
}));
