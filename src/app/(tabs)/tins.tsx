export { TinsScreen as default } from '../../screens/tins/TinsScreen';
