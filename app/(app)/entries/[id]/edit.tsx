export { EditEntryScreen as default } from '@/src/features/entries/editor/EditEntryScreen';
