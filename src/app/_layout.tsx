export { RootNavigator as default } from '../components/RootNavigator';
export { ErrorScreen as ErrorBoundary } from '../screens/fallback/ErrorScreen';
