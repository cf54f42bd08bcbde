import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { findIngredient } from '../../lib/findIngredient';
import { NotFoundScreen } from '../fallback/NotFoundScreen';
import { Converter } from './Converter';

export function IngredientScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ingredient = findIngredient(id);
  return ingredient ? <Converter key={id} ingredient={ingredient} /> : <NotFoundScreen />;
}
