export { DeletedEntriesScreen as default } from '@/src/features/sync/history/DeletedEntriesScreen';
