export { RecipeScreen as default } from '../screens/recipe/RecipeScreen';
