export { AboutScreen as default } from '../screens/article/AboutScreen';
