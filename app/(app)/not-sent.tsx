export { NotSentScreen as default } from '@/src/features/sync/NotSentScreen';
