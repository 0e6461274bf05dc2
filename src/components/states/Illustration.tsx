import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { useColors } from '@/src/core/theme/theme';

import {
  CloudDrawing,
  CrateDrawing,
  NotebookDrawing,
  OrchardDrawing,
  SearchDrawing,
  SprayerDrawing,
} from './drawings';

const DRAWINGS = {
  orchard: OrchardDrawing,
  sprayer: SprayerDrawing,
  crate: CrateDrawing,
  notebook: NotebookDrawing,
  search: SearchDrawing,
  cloud: CloudDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  maxWidth?: number;
}

export function Illustration({ name, maxWidth = 280 }: IllustrationProps): ReactNode {
  const colors = useColors();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden style={[styles.frame, { maxWidth }]}>
      <Svg viewBox="0 0 320 160" width="100%" height="100%">
        <G
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.75}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Drawing colors={colors} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: 2, alignSelf: 'center' } });
