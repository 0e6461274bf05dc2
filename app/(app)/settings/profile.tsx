export { ProfileEditorScreen as default } from '@/src/features/settings/ProfileEditorScreen';
