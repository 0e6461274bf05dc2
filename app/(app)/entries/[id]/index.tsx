export { EntryDetailScreen as default } from '@/src/features/entries/detail/EntryDetailScreen';
