export { redirectSystemPath } from '@/platform/share/systemLink';
