// Latin subsets of the phone's fonts, written by `npm run generate:assets`.
import Inter_400Regular from '@/assets/fonts/Inter_400Regular.woff2';
import Inter_500Medium from '@/assets/fonts/Inter_500Medium.woff2';
import Inter_600SemiBold from '@/assets/fonts/Inter_600SemiBold.woff2';
import SourceSerif4_600SemiBold from '@/assets/fonts/SourceSerif4_600SemiBold.woff2';

export const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  SourceSerif4_600SemiBold,
};
