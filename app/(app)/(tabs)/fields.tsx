export { FieldsScreen as default } from '@/src/features/plots/FieldsScreen';
