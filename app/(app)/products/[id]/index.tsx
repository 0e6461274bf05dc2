export { MyProductScreen as default } from '@/src/features/products/MyProductScreen';
