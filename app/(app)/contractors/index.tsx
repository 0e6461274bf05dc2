export { ContractorsScreen as default } from '@/src/features/contractors/ContractorsScreen';
