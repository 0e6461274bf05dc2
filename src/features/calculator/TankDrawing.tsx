import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/src/core/theme/theme';

const OUTLINE = 'M11 8h22a8 8 0 0 1 8 8v28a8 8 0 0 1-8 8H11a8 8 0 0 1-8-8V16a8 8 0 0 1 8-8z';
const LID = 'M15 8V2h14v6';
// The liquid's surface stays between the rounded corners.
const SURFACE_Y = { full: 16, empty: 44 };

/** A sprayer tank, filled to `level` (0 to 1). */
export function TankDrawing({ level }: { level: number }): ReactNode {
  const colors = useColors();
  const surfaceY = SURFACE_Y.empty - level * (SURFACE_Y.empty - SURFACE_Y.full);
  const surface = `M3 ${surfaceY}q9.5-4 19 0t19 0`;
  const stroke = { stroke: colors.planned, strokeWidth: 1.75, fill: 'none' };
  return (
    <View aria-hidden>
      <Svg width={44} height={54} viewBox="0 0 44 54">
        <Path
          d={level < 1 ? `${surface}V44a8 8 0 0 1-8 8H11a8 8 0 0 1-8-8z` : OUTLINE}
          fill={colors.plannedSoft}
        />
        {level < 1 && <Path d={surface} {...stroke} />}
        <Path d={OUTLINE + LID} strokeLinejoin="round" {...stroke} />
      </Svg>
    </View>
  );
}
