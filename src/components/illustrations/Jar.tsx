import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

/** The y coordinates of the surface for a `fillRatio` of 0 and of 1. */
const LOWEST_SURFACE_Y = 96;
const HIGHEST_SURFACE_Y = 47;

const BUBBLES = [
  { cx: 35, cy: 93, r: 5 },
  { cx: 59, cy: 81, r: 3.8 },
  { cx: 44, cy: 74, r: 2.4 },
  { cx: 64, cy: 99, r: 2.6 },
];
const BUBBLE_COLOR = '#FFE9BD';

/** Drawn for an indigo background. Without `fillRatio` the jar is empty. */
export function Jar({ width, fillRatio }: { width: number; fillRatio?: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={width * 1.25} viewBox="0 0 96 120">
      <Path
        d="M28 22h40v7c10 4 17 11 17 23v46c0 10-7 17-17 17H28c-10 0-17-7-17-17V52c0-12 7-19 17-23z"
        fill="#FFFFFF"
        fillOpacity={0.14}
        stroke="#C9D3EC"
        strokeWidth="2.5"
      />
      {fillRatio !== undefined && <JarContents fillRatio={fillRatio} />}
      <Path
        d="M27 8h42c3 0 4 2 4 4v8l6 13-11-3-9 5-11-4-11 4-9-5-11 3 6-13v-8c0-2 1-4 4-4z"
        fill="#F6EBD5"
      />
      <Path d="M23 20h50" stroke="#DB5A45" strokeWidth="3.5" strokeLinecap="round" />
    </Svg>
  );
}

function JarContents({ fillRatio }: { fillRatio: number }): ReactElement {
  const surfaceY = LOWEST_SURFACE_Y + (HIGHEST_SURFACE_Y - LOWEST_SURFACE_Y) * fillRatio;
  const submergedBubbles = BUBBLES.filter(({ cy, r }) => cy - r > surfaceY + 3);
  return (
    <>
      <Path
        d={`M16 ${surfaceY}c11-6 21 5 32 0s21-5 32 0V97c0 8-5 13-13 13H29c-8 0-13-5-13-13z`}
        fill="#F0B04A"
      />
      {submergedBubbles.map((bubble) => (
        <Circle key={bubble.cx} {...bubble} fill={BUBBLE_COLOR} />
      ))}
      <Circle cx="52" cy={surfaceY - 12} r="3" fill={BUBBLE_COLOR} fillOpacity={0.8} />
      <Circle cx="41" cy={surfaceY - 20} r="2" fill={BUBBLE_COLOR} fillOpacity={0.6} />
    </>
  );
}
