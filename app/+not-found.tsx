export { MissingScreen as default } from '@/features/app/MissingScreen';
