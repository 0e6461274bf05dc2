export { ArchiveScreen as default } from '@/src/features/plots/ArchiveScreen';
