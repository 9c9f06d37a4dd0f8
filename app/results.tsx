export { ResultsScreen as default } from '@/features/search/ResultsScreen';
