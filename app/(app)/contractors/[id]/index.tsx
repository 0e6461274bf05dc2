export { ContractorScreen as default } from '@/src/features/contractors/ContractorScreen';
