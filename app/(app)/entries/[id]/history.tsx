export { EntryHistoryScreen as default } from '@/src/features/sync/history/EntryHistoryScreen';
