export { IngredientListScreen as default } from '../../screens/ingredientList/IngredientListScreen';
