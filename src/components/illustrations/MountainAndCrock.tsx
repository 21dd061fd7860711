import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

export function MountainAndCrock(): ReactElement {
  return (
    <>
      <Circle cx="70" cy="26" r="14" fill="#DB5A45" />
      <Path d="M4 76c13-11 22-28 28-46h14c6 18 15 35 28 46z" fill="#5670A6" />
      <Path
        d="M32 30h14c2 6 4 11 6.5 16L46 43l-3 7-5-6-5 6-2-7-5.5 3C28 41 30 36 32 30z"
        fill="#FFFDF6"
      />
      <Path
        d="M54 58h26c6 6 7 19 1 26-1.5 2-4 3-7 3H60c-3 0-5.5-1-7-3-6-7-5-20 1-26z"
        fill="#8A4A2B"
      />
      <Path
        d="M54 58h26c2 2 3.5 5 4.3 8.5-3 3-5-1-7.3 1-2 2-1 7-4 7s-2-6-5-7-4 3-7 2-3-4-6-3c-2 .6-3.5 1.5-5.3.5C50.5 63 52 60 54 58z"
        fill="#552B17"
      />
      <Path d="M58 54c0-6 4-9 10-9 5 0 8 4 8 9z" fill="#A5A8B0" />
      <Rect x="50" y="53" width="34" height="6" rx="3" fill="#E3BC84" />
    </>
  );
}
