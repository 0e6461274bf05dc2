export { PurchasesScreen as default } from '@/src/features/purchases/PurchasesScreen';
