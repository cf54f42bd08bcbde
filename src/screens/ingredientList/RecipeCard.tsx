import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { RADII, SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { SurfacePressable } from '../../ui/SurfacePressable';
import { useIsLargeText, useTheme } from '../../ui/themeContext';

export function RecipeCard(): ReactElement {
  const { isCompact } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <SurfacePressable
      aria-label={`${t('ingredientList.recipeTitle')}. ${t('ingredientList.recipeHelp')}`}
      elevation="card"
      fill="primary"
      borderRadius={RADII.inputCard}
      contentStyle={styles.content}
      testID="recipe-card"
      onPress={() => router.navigate('/recipe')}
    >
      {!isLargeText && (
        <IconBadge icon="clipboard-text-outline" fill="accent" color="onAccent" size={44} />
      )}
      <View style={styles.text}>
        <AppText variant={isCompact ? 'headingSmall' : 'heading'} color="onPrimary">
          {t('ingredientList.recipeTitle')}
        </AppText>
        <AppText variant="caption" color="onPrimary">
          {t('ingredientList.recipeHelp')}
        </AppText>
      </View>
      {!isCompact && <Icon name="chevron-right" color="onPrimary" size={24} />}
    </SurfacePressable>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
