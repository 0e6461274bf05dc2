export { NewEntryScreen as default } from '@/src/features/entries/editor/NewEntryScreen';
