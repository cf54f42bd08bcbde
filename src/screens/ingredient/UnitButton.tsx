import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { t } from '../../i18n';
import type { ConverterSide, ConverterStore } from '../../state/converterStore';
import { BORDER_WIDTHS, RADII } from '../../theme';
import { AppText } from '../../ui/AppText';
import { FlatPressable } from '../../ui/FlatPressable';
import { Icon } from '../../ui/Icon';
import { useSheetControls } from '../../ui/SheetHost';
import { createThemedStyles } from '../../ui/themeContext';
import { UnitSheet } from './UnitSheet';

interface UnitButtonProps {
  store: ConverterStore;
  side: ConverterSide;
}

export function UnitButton({ store, side }: UnitButtonProps): ReactElement {
  const styles = useStyles();
  const { openSheet } = useSheetControls();
  const unit = useStore(store, (state) => state[side]);
  return (
    <FlatPressable
      aria-label={`${t(`converter.${side}`)} ${t(`units.${unit}.singular`)}`}
      accessibilityHint={t(`units.${unit}.spokenPlural`)}
      testID={side === 'fromUnit' ? 'from-unit-button' : 'to-unit-button'}
      onPress={() => openSheet(<UnitSheet store={store} side={side} />)}
      style={styles.button}
    >
      <AppText variant="bodyBold">{t(`units.${unit}.singular`)}</AppText>
      <Icon name="chevron-down" size={18} />
    </FlatPressable>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact }) => ({
  button: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    minWidth: isCompact ? 52 : 68,
    minHeight: 50,
    paddingLeft: isCompact ? 7 : 10,
    paddingRight: isCompact ? 1 : 5,
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTHS.soft,
    borderRadius: RADII.field,
  },
}));
