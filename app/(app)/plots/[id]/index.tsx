export { PlotScreen as default } from '@/src/features/plots/PlotScreen';
