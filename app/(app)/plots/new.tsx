export { NewPlotScreen as default } from '@/src/features/plots/PlotEditorScreen';
