export { OvenScreen as default } from '../../screens/oven/OvenScreen';
