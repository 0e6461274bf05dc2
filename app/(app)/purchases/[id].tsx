export { EditPurchaseScreen as default } from '@/src/features/purchases/EditPurchaseScreen';
