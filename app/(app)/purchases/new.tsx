export { NewPurchaseScreen as default } from '@/src/features/purchases/NewPurchaseScreen';
