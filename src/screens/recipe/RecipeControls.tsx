import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MultiplierPicker } from '../../components/MultiplierPicker';
import { t } from '../../i18n';
import { spellMultiplier } from '../../i18n/formatMeasure';
import type { Multiplier } from '../../lib/multipliers';
import type { RecipeLine, RecipeTarget } from '../../lib/recipe/types';
import { useRecipe } from '../../state/appContext';
import { RADII, SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SurfacePressable } from '../../ui/SurfacePressable';
import { useAnnouncement } from '../../ui/useAnnouncement';

const TARGETS: readonly RecipeTarget[] = ['weight', 'volume'];

interface RecipeControlsProps {
  lines: readonly RecipeLine[];
  multiplier: Multiplier;
  onSelectMultiplier: (multiplier: Multiplier) => void;
}

function formatSummary(lines: readonly RecipeLine[]): string {
  const converted = t('recipe.converted', {
    total: lines.filter(({ kind }) => kind === 'converted').length,
  });
  const unresolvedCount = lines.filter(({ kind }) => kind === 'unresolved').length;
  return unresolvedCount === 0
    ? converted
    : `${converted} · ${t('recipe.toCheck', { total: unresolvedCount })}`;
}

export function RecipeControls({
  lines,
  multiplier,
  onSelectMultiplier,
}: RecipeControlsProps): ReactElement {
  const target = useRecipe((state) => state.target);
  const updateRecipe = useRecipe((state) => state.updateRecipe);
  const summary = formatSummary(lines);
  const spokenMultiplier = spellMultiplier(multiplier);
  useAnnouncement(`${t(`recipe.targets.${target}`)}, ${spokenMultiplier}, ${summary}`, {
    announcesInitialText: true,
  });

  return (
    <View style={styles.controls}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <ScreenTitle text={t('recipe.title')} />
          <AppText variant="detail" color="textMuted" testID="recipe-summary">
            {summary}
          </AppText>
        </View>
        <SurfacePressable
          aria-label={t('recipe.edit')}
          elevation="soft"
          fill="surface"
          borderRadius={RADII.pill}
          contentStyle={styles.editButton}
          onPress={() => updateRecipe({ isEditing: true })}
        >
          <AppText variant="detailBold">{t('recipe.edit')}</AppText>
        </SurfacePressable>
      </View>
      <SegmentedControl
        label={t('recipe.targetGroup')}
        values={TARGETS}
        selectedValue={target}
        onSelect={(nextTarget) => updateRecipe({ target: nextTarget })}
        getText={(value) => t(`recipe.targets.${value}`)}
        testIdPrefix="recipe-target"
      />
      <MultiplierPicker selected={multiplier} onSelect={onSelectMultiplier} />
      {multiplier.value !== 1 && (
        <Notice text={t('recipe.methodNotScaled', { amount: multiplier.text })} />
      )}
      {lines.every(({ kind }) => kind === 'text') && <Notice text={t('recipe.nothingFound')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingBottom: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  editButton: { paddingHorizontal: SPACING.lg },
});
