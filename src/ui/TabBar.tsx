import type { ReactElement } from 'react';
import { Animated, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LARGE_FONT_SCALE, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';
import { Icon } from './Icon';
import type { IconName } from './iconGlyphs';
import { createThemedStyles } from './themeContext';
import { useSpringValue } from './useSpringValue';

const INDICATOR_SIZE = { width: 54, height: 32 };
const TAB_PADDING = 10;
/** VoiceOver has no trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export interface Tab {
  label: string;
  icon: IconName;
  testID: string;
}

interface TabBarProps<Item extends Tab> {
  tabs: readonly Item[];
  activeIndex: number;
  onSelect: (tab: Item) => void;
}

export function TabBar<Item extends Tab>({
  tabs,
  activeIndex,
  onSelect,
}: TabBarProps<Item>): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const tabWidth = (useWindowDimensions().width - 2 * SPACING.sm) / tabs.length;
  const { value: indicatorX, opacity } = useSpringValue(
    SPACING.sm + tabWidth * (activeIndex + 0.5) - INDICATOR_SIZE.width / 2,
  );
  const indicatorStyle = { opacity, transform: [{ translateX: indicatorX }] };

  return (
    <View style={styles.background}>
      <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
        <Animated.View style={[styles.indicator, indicatorStyle]} />
        {tabs.map((tab, index) => {
          const isActive = index === activeIndex;
          return (
            <FlatPressable
              key={tab.testID}
              role={TAB_ROLE}
              aria-label={tab.label}
              aria-selected={isActive}
              testID={tab.testID}
              onPress={() => onSelect(tab)}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={tab.label}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon name={tab.icon} color={isActive ? 'onAccent' : 'onTabBar'} />
              </View>
              <AppText
                variant="captionBold"
                color={isActive ? 'accent' : 'onTabBar'}
                maxFontSizeMultiplier={LARGE_FONT_SCALE}
              >
                {tab.label}
              </AppText>
            </FlatPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.tabBar,
    borderTopLeftRadius: RADII.resultCard,
    borderTopRightRadius: RADII.resultCard,
  },
  indicator: {
    ...INDICATOR_SIZE,
    position: 'absolute',
    top: TAB_PADDING,
    left: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: TAB_PADDING,
    paddingBottom: SPACING.sm,
  },
  icon: { ...INDICATOR_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
