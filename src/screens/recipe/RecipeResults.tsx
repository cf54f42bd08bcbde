import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useMemo } from 'react';
import { FlatList } from 'react-native';

import type { Multiplier } from '../../lib/multipliers';
import { convertRecipe } from '../../lib/recipe/convertRecipe';
import { usePreferences, useRecipe } from '../../state/appContext';
import { getListPosition } from '../../ui/listStyles';
import { useScrollProps } from '../../ui/useScrollProps';
import { RecipeControls } from './RecipeControls';
import { RecipeRow } from './RecipeRow';

interface RecipeResultsProps {
  multiplier: Multiplier;
  onSelectMultiplier: (multiplier: Multiplier) => void;
}

export function RecipeResults({
  multiplier,
  onSelectMultiplier,
}: RecipeResultsProps): ReactElement {
  // On Android, releasing the lock rejects when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const scrollProps = useScrollProps();
  const { text, target, corrections } = useRecipe((state) => state);
  const { cupStandard, weightUnit } = usePreferences((state) => state.settings);
  const lines = useMemo(
    () =>
      convertRecipe(text, {
        target,
        cupStandard,
        weightUnit,
        corrections,
        multiplier: multiplier.value,
      }),
    [text, target, cupStandard, weightUnit, corrections, multiplier],
  );

  return (
    <FlatList
      {...scrollProps}
      data={lines}
      windowSize={5}
      ListHeaderComponent={
        <RecipeControls
          lines={lines}
          multiplier={multiplier}
          onSelectMultiplier={onSelectMultiplier}
        />
      }
      renderItem={({ item, index }) => (
        <RecipeRow line={item} {...getListPosition(index, lines.length)} />
      )}
      testID="recipe-lines"
    />
  );
}
