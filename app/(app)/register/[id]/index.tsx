export { RegisterProductScreen as default } from '@/src/features/products/register/RegisterProductScreen';
