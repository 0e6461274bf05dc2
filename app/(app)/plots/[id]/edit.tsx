export { EditPlotScreen as default } from '@/src/features/plots/PlotEditorScreen';
