import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Ingredient } from '../../data/ingredientTypes';
import { t } from '../../i18n';
import { formatDensity } from '../../i18n/formatDensity';
import { useCupStandard } from '../../state/appContext';
import { AppText } from '../../ui/AppText';
import { ScreenTitle } from '../../ui/ScreenTitle';

export function IngredientSummary({ ingredient }: { ingredient: Ingredient }): ReactElement {
  const category = t(`categories.${ingredient.category}`);
  const { cupWeight, density, spoken } = formatDensity(ingredient, useCupStandard());
  return (
    <View>
      <ScreenTitle text={ingredient.name} />
      <AppText variant="caption" color="textMuted" accessibilityLabel={`${category}, ${spoken}`}>
        {category} ·{' '}
        <AppText variant="captionBold">{t('measure.perCup', { weight: cupWeight })}</AppText> ·{' '}
        {density}
      </AppText>
    </View>
  );
}
