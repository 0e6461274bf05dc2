export { EditProductScreen as default } from '@/src/features/products/ProductEditorScreen';
