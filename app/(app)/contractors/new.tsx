export { ContractorEditorScreen as default } from '@/src/features/contractors/ContractorEditorScreen';
