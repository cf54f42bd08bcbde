import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { INGREDIENTS } from '../../data/ingredients';
import { t } from '../../i18n';
import { formatDensityLine } from '../../i18n/formatDensity';
import type { RecipeLine } from '../../lib/recipe/types';
import { isSearchQuery, searchIngredients } from '../../lib/searchIngredients';
import { useCupStandard } from '../../state/appContext';
import { SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { type ListOption, OptionList } from '../../ui/OptionList';
import { SearchField } from '../../ui/SearchField';
import { ListSheet } from '../../ui/Sheet';
import { useCorrectionOptions } from './useCorrectionOptions';

/** Chooses or corrects the ingredient of a measured line. */
export function IngredientPickerSheet({ line }: { line: RecipeLine }): ReactElement {
  const cupStandard = useCupStandard();
  const { applyCorrection, commonOptions } = useCorrectionOptions(line);
  const [query, setQuery] = useState('');

  const isSearching = isSearchQuery(query);
  const ingredients = isSearching
    ? searchIngredients(query).map(({ ingredient }) => ingredient)
    : INGREDIENTS;
  const options = ingredients.map((ingredient): ListOption => ({
    title: ingredient.name,
    detail: formatDensityLine(ingredient, cupStandard),
    onPress: () => applyCorrection({ ...line.correction, ingredientId: ingredient.id }),
  }));

  const listHeader = (
    <View style={styles.listHeader}>
      <AppText color="textMuted" numberOfLines={3}>
        {line.text}
      </AppText>
      {!isSearching && <OptionList options={commonOptions} />}
      {options.length === 0 && (
        <Notice title={t('search.noMatches')} text={t('search.noMatchesHelp')} />
      )}
    </View>
  );

  return (
    <ListSheet title={t('recipe.correctTitle')} options={options} listHeader={listHeader}>
      <SearchField
        label={t('search.label', { total: INGREDIENTS.length })}
        value={query}
        onChangeText={setQuery}
        testID="recipe-search-input"
      />
    </ListSheet>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: SPACING.md, paddingBottom: SPACING.md } });
