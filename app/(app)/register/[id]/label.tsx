export { LabelScreen as default } from '@/src/features/products/label/LabelScreen';
