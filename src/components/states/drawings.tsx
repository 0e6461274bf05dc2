/** Line drawings on a 320 by 160 canvas, in the theme's colours. */
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { Colors } from '@/src/core/theme/tokens';

interface DrawingProps {
  colors: Colors;
}

interface TreeProps extends DrawingProps {
  x: number;
  y: number;
  scale: number;
}

const FRUIT_POSITIONS = [
  [-4, -78],
  [18, -63],
  [-25, -58],
  [24, -46],
  [-10, -45],
];

/** A fruit tree whose trunk stands at `x`, `y`. */
function Tree({ colors, x, y, scale }: TreeProps): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} strokeWidth={1.75 / scale}>
      <Path
        d="M-28 -34C-48 -36-48 -66-28 -70C-27 -103 27 -103 28 -70C48 -66 48 -36 28 -34Z"
        fill={colors.surface}
      />
      <Path d="M0 0V-58M0 -42L-11 -53M0 -47L11 -57" />
      {FRUIT_POSITIONS.map(([cx, cy]) => (
        <Circle key={cx} cx={cx} cy={cy} r={3.8} fill={colors.danger} stroke="none" />
      ))}
    </G>
  );
}

function Landscape({ colors }: DrawingProps): ReactNode {
  return (
    <>
      <Circle cx={252} cy={34} r={24} fill={colors.warningSoft} stroke="none" />
      <Path
        d="M2 128C90 104 220 108 318 122V144Q318 158 304 158H16Q2 158 2 144Z"
        fill={colors.primarySoft}
        stroke="none"
      />
      <Path d="M2 128C90 104 220 108 318 122" />
      <Path d="M22 148Q70 137 128 136M164 147Q230 139 296 141" strokeDasharray="1 7" />
    </>
  );
}

export function OrchardDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <>
      <Landscape colors={colors} />
      <Tree colors={colors} x={58} y={130} scale={1} />
      <Tree colors={colors} x={150} y={121} scale={0.8} />
      <Tree colors={colors} x={222} y={120} scale={0.62} />
      <Tree colors={colors} x={278} y={123} scale={0.48} />
    </>
  );
}

export function SprayerDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <>
      <Landscape colors={colors} />
      <Tree colors={colors} x={262} y={126} scale={0.78} />
      <Path d="M82 54V36M68 36H96" />
      <Rect x={68} y={52} width={28} height={12} rx={3} fill={colors.surface} />
      <Rect x={50} y={64} width={64} height={70} rx={16} fill={colors.surface} />
      <Path
        d="M50 96Q66 88 82 96T114 96V118Q114 134 98 134H66Q50 134 50 118Z"
        fill={colors.plannedSoft}
      />
      <Path d="M114 80C140 78 122 126 146 108L184 66M180 60L190 70" />
      <Path
        d="M195 58L216 44M197 64L222 60M196 70L218 76"
        stroke={colors.planned}
        strokeDasharray="1 6"
        strokeWidth={2.5}
      />
    </>
  );
}

export function CrateDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <>
      <Landscape colors={colors} />
      <Tree colors={colors} x={48} y={126} scale={0.62} />
      {[128, 193, 160].map((cx) => (
        <G key={cx} transform={`translate(${cx} ${cx === 160 ? 62 : 68})`}>
          <Circle r={17} fill={colors.dangerSoft} />
          <Path d="M0 -13Q0 -21 5 -25" />
        </G>
      ))}
      <Rect x={102} y={72} width={116} height={62} rx={5} fill={colors.surface} />
      <Path d="M116 72V134M204 72V134M116 96H204M116 115H204M148 84H172" />
    </>
  );
}

export function NotebookDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <>
      <Landscape colors={colors} />
      <Tree colors={colors} x={52} y={126} scale={0.62} />
      <Tree colors={colors} x={272} y={124} scale={0.5} />
      <Rect x={118} y={26} width={88} height={110} rx={9} fill={colors.surface} />
      <Path d="M111 46H125M111 70H125M111 94H125M111 118H125M160 54H190M160 80H190M138 108H180" />
      <Path d="M137 53L142 58L151 48M137 79L142 84L151 74" />
    </>
  );
}

export function SearchDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <>
      <Landscape colors={colors} />
      <Tree colors={colors} x={52} y={126} scale={0.62} />
      <Circle cx={156} cy={68} r={42} fill={colors.surface} />
      <Path d="M138 88C130 60 150 46 178 46C180 74 166 94 138 88Z" fill={colors.primarySoft} />
      <Path d="M132 94L164 61" />
      <Path d="M188 100L216 130" strokeWidth={7} />
    </>
  );
}

export function CloudDrawing({ colors }: DrawingProps): ReactNode {
  return (
    <>
      <Landscape colors={colors} />
      <Tree colors={colors} x={56} y={126} scale={0.66} />
      <Path
        d="M146 74C120 72 122 38 148 40C152 8 200 8 206 38C240 28 250 72 220 74Z"
        fill={colors.surface}
      />
      <Path d="M156 86L151 98M184 86L179 98M212 86L207 98" stroke={colors.planned} />
    </>
  );
}
