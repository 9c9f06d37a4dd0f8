export { ownAds as ads } from './ownAds';
