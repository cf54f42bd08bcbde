import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { checkRecipeSize } from '../../lib/recipe/checkRecipeSize';
import { useRecipe } from '../../state/appContext';
import { BORDER_WIDTHS, RADII, SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { AppTextInput } from '../../ui/AppTextInput';
import { Button } from '../../ui/Button';
import { FieldHint } from '../../ui/FieldHint';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { createThemedStyles } from '../../ui/themeContext';

export function RecipeEditor(): ReactElement {
  const styles = useStyles();
  const text = useRecipe((state) => state.text);
  const updateRecipe = useRecipe((state) => state.updateRecipe);
  const sizeError = checkRecipeSize(text);

  return (
    <ScreenScrollView>
      <View>
        <ScreenTitle text={t('recipe.title')} />
        <AppText variant="detail" color="textMuted">
          {t('recipe.editorHelp')}
        </AppText>
      </View>
      <View style={[styles.field, sizeError && styles.invalidField]}>
        <AppTextInput
          aria-label={t('recipe.input')}
          placeholder={t('recipe.placeholder')}
          variant="body"
          multiline
          textAlignVertical="top"
          value={text}
          onChangeText={(nextText) => updateRecipe({ text: nextText })}
          testID="recipe-input"
          style={styles.input}
        />
      </View>
      {sizeError && (
        <FieldHint
          text={t(`recipe.tooLarge.${sizeError.exceeded}`, {
            actual: sizeError.count,
            limit: sizeError.limit,
          })}
          testID="recipe-hint"
        />
      )}
      {text.trim() === '' ? (
        <Button
          variant="secondary"
          label={t('recipe.tryExample')}
          testID="recipe-example-button"
          onPress={() => updateRecipe({ text: t('recipe.example'), isEditing: false })}
        />
      ) : (
        <Button
          label={t('recipe.convert')}
          disabled={sizeError !== null}
          testID="recipe-convert-button"
          onPress={() => updateRecipe({ isEditing: false })}
        />
      )}
    </ScreenScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  field: {
    flexGrow: 1,
    minHeight: 72,
    backgroundColor: colors.surface,
    borderColor: colorScheme === 'light' ? colors.outline : colors.textMuted,
    borderWidth: BORDER_WIDTHS.outline,
    borderRadius: RADII.inputCard,
  },
  invalidField: { borderColor: colors.danger },
  // Out of the layout flow, so that long text scrolls inside the field and the button stays visible.
  input: { ...StyleSheet.absoluteFill, padding: SPACING.lg, paddingTop: SPACING.lg },
}));
