export { ItemScreen as default } from '@/features/item/ItemScreen';
