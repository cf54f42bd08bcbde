import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import type { RecipeLine } from '../../lib/recipe/types';
import { useCupStandard } from '../../state/appContext';
import { AppText } from '../../ui/AppText';
import { FlatPressable } from '../../ui/FlatPressable';
import { Icon } from '../../ui/Icon';
import { type ListPosition, useListRowStyle } from '../../ui/listStyles';
import { useSheetControls } from '../../ui/SheetHost';
import { createThemedStyles, useIsLargeText } from '../../ui/themeContext';
import { describeLine } from './describeLine';
import { IngredientPickerSheet } from './IngredientPickerSheet';
import { QuestionSheet } from './QuestionSheet';

/** A longer value, such as "¾ cup + 1 tbsp", is set smaller and wraps. */
const LARGE_VALUE_LENGTH = 6;

interface RecipeRowProps extends ListPosition {
  line: RecipeLine;
}

export const RecipeRow = memo(function RecipeRow({
  line,
  ...position
}: RecipeRowProps): ReactElement {
  const styles = useStyles();
  const rowStyle = useListRowStyle(position);
  const isLargeText = useIsLargeText();
  const cupStandard = useCupStandard();
  const { openSheet } = useSheetControls();

  if (line.kind === 'text' && line.correction === null) {
    return (
      <View style={[rowStyle, styles.textRow]}>
        {line.isHeading ? (
          <AppText role="heading" variant="heading">
            {line.text}
          </AppText>
        ) : (
          <AppText variant="detail">{line.text}</AppText>
        )}
      </View>
    );
  }

  const { value, title, details, spokenResult } = describeLine(line, cupStandard);
  const label = [value, title, ...details].filter(Boolean).join('. ');
  const content = (
    <View style={[styles.content, isLargeText && styles.stackedContent]}>
      <View style={!isLargeText && styles.value}>
        {value === null ? (
          <Icon name="help-circle-outline" size={28} />
        ) : (
          <AppText
            variant={value.length > LARGE_VALUE_LENGTH ? 'quantity' : 'quantityLarge'}
            color={line.kind === 'scaled' ? 'textMuted' : 'text'}
          >
            {value}
          </AppText>
        )}
      </View>
      <View style={!isLargeText && styles.text}>
        <AppText variant="detailBold">{title}</AppText>
        {details.map((detail, index) => (
          <AppText key={index} variant="caption" color="textMuted">
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );

  if (line.kind !== 'unresolved' && !line.acceptsIngredient && line.correction === null) {
    return (
      <View
        accessible
        role="group"
        aria-label={label}
        accessibilityHint={spokenResult}
        style={rowStyle}
      >
        {content}
      </View>
    );
  }

  return (
    <FlatPressable
      aria-label={label}
      accessibilityHint={`${spokenResult}. ${t('recipe.opensSheet')}`}
      onPress={() =>
        openSheet(
          line.kind === 'unresolved' || !line.acceptsIngredient ? (
            <QuestionSheet line={line} />
          ) : (
            <IngredientPickerSheet line={line} />
          ),
        )
      }
      style={[rowStyle, styles.pressableRow, line.kind === 'unresolved' && styles.unresolvedRow]}
    >
      {content}
      <Icon name="chevron-right" color="textMuted" size={20} />
    </FlatPressable>
  );
});

const useStyles = createThemedStyles(({ colors, isCompact }) => ({
  textRow: { minHeight: 44 },
  pressableRow: { gap: 0, paddingRight: 6 },
  unresolvedRow: { backgroundColor: colors.accentMuted },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch' },
  value: { width: isCompact ? 78 : 86 },
  text: { flex: 1 },
}));
