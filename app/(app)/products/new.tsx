export { NewProductScreen as default } from '@/src/features/products/ProductEditorScreen';
