export { IngredientScreen as default } from '../../screens/ingredient/IngredientScreen';
