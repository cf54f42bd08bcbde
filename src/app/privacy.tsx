export { PrivacyScreen as default } from '../screens/article/PrivacyScreen';
