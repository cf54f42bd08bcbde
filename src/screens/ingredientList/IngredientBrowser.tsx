import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import { INGREDIENTS } from '../../data/ingredients';
import { t } from '../../i18n';
import { searchIngredients } from '../../lib/searchIngredients';
import { usePreferences } from '../../state/appContext';
import { SPACING } from '../../theme';
import { SearchField } from '../../ui/SearchField';
import { createThemedStyles } from '../../ui/themeContext';
import { useScrollProps } from '../../ui/useScrollProps';
import { IngredientRow } from './IngredientRow';
import { createCatalogueItems, createSearchItems, type ListItem } from './listItems';
import { NoPinsHint } from './NoPinsHint';
import { RecipeCard } from './RecipeCard';
import { SearchSummary } from './SearchSummary';
import { SectionHeader } from './SectionHeader';
import { TinBanner } from './TinBanner';

/** Keeps the pressed row still when pinning inserts a row above it. */
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

/** The search field and the virtualized list that it filters. */
export function IngredientBrowser(): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const list = useRef<FlatList<ListItem>>(null);
  const [query, setQuery] = useState('');
  const pins = usePreferences((state) => state.pins);
  const catalogueItems = useMemo(() => createCatalogueItems(pins), [pins]);
  const items = query.trim() === '' ? catalogueItems : createSearchItems(searchIngredients(query));

  const changeQuery = useCallback((nextQuery: string): void => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(nextQuery);
  }, []);

  const renderItem = useCallback(
    ({ item: { key: _key, ...item } }: ListRenderItemInfo<ListItem>): ReactElement => {
      switch (item.type) {
        case 'recipeCard':
          return <RecipeCard />;
        case 'searchSummary':
          return (
            <SearchSummary matchCount={item.matchCount} onClearSearch={() => changeQuery('')} />
          );
        case 'sectionHeader':
          return <SectionHeader {...item} />;
        case 'noPins':
          return <NoPinsHint />;
        case 'row':
          return <IngredientRow {...item} />;
      }
    },
    [changeQuery],
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('search.label', { total: INGREDIENTS.length })}
          value={query}
          onChangeText={changeQuery}
          testID="search-input"
        />
        <TinBanner />
      </View>
      <FlatList
        {...scrollProps}
        ref={list}
        data={items}
        renderItem={renderItem}
        initialNumToRender={11}
        windowSize={3}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        testID="ingredient-list"
      />
    </>
  );
}

const useStyles = createThemedStyles(({ gutter }) => ({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
}));
