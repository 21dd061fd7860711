import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

const STALK_COLOR = '#5E7F3A';
const ARC_START_DEGREES = 160;
const ARC_SWEEP_DEGREES = 220;

const SPORE_ARCS = [
  { x: 40, y: 35, arcRadius: 12.2, sporeRadius: 1.9, sporeCount: 9, color: '#7FA04C' },
  { x: 40, y: 35, arcRadius: 17.4, sporeRadius: 2.2, sporeCount: 9, color: '#A3B957' },
  { x: 40, y: 35, arcRadius: 22.6, sporeRadius: 2.5, sporeCount: 9, color: '#D4BE4E' },
  { x: 72, y: 58, arcRadius: 8.8, sporeRadius: 1.4, sporeCount: 7, color: '#7FA04C' },
  { x: 72, y: 58, arcRadius: 12.5, sporeRadius: 1.6, sporeCount: 7, color: '#D4BE4E' },
];

const RICE_GRAINS = [
  { x: 22, y: 82, degrees: -18 },
  { x: 37, y: 83, degrees: 10 },
  { x: 52, y: 82, degrees: -10 },
  { x: 67, y: 84, degrees: 14 },
  { x: 80, y: 82, degrees: -22 },
];

export function KojiMold(): ReactElement {
  return (
    <>
      <Path
        d="M42 80C43 64 40 52 40 38M68 81c0-9 3-14 4-22"
        fill="none"
        stroke={STALK_COLOR}
        strokeWidth="4"
        strokeLinecap="round"
      />
      {SPORE_ARCS.map((arc) => (
        <Path key={arc.arcRadius} d={createSporePath(arc)} fill={arc.color} />
      ))}
      <Circle cx="40" cy="35" r="8" fill={STALK_COLOR} />
      <Circle cx="72" cy="58" r="4.6" fill={STALK_COLOR} />
      {RICE_GRAINS.map(({ x, y, degrees }) => (
        <Ellipse
          key={x}
          cx={x}
          cy={y}
          rx="8.5"
          ry="4.8"
          transform={`rotate(${degrees} ${x} ${y})`}
          fill="#FFFDF6"
          stroke="#D9CDAE"
          strokeWidth="1.2"
        />
      ))}
    </>
  );
}

/** One path of circles per arc, since each SVG element is a native view. */
function createSporePath({
  x,
  y,
  arcRadius,
  sporeRadius,
  sporeCount,
}: (typeof SPORE_ARCS)[number]): string {
  const halfCircle = `a${sporeRadius} ${sporeRadius} 0 1 0`;
  return Array.from({ length: sporeCount }, (_, sporeIndex) => {
    const degrees = ARC_START_DEGREES + (ARC_SWEEP_DEGREES * sporeIndex) / (sporeCount - 1);
    const left = x + arcRadius * Math.cos((degrees * Math.PI) / 180) - sporeRadius;
    const centerY = y + arcRadius * Math.sin((degrees * Math.PI) / 180);
    return `M${left} ${centerY}${halfCircle} ${2 * sporeRadius} 0${halfCircle} ${-2 * sporeRadius} 0`;
  }).join('');
}
