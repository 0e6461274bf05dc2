export { CalculatorScreen as default } from '@/src/features/calculator/CalculatorScreen';
