import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

export function YogurtBowl(): ReactElement {
  return (
    <>
      <Rect
        x="13"
        y="20"
        width="18"
        height="8"
        rx="4"
        transform="rotate(-32 22 24)"
        fill="#E58AA0"
      />
      <Rect
        x="64"
        y="15"
        width="18"
        height="8"
        rx="4"
        transform="rotate(28 73 19)"
        fill="#6DB3A6"
      />
      <Circle cx="43" cy="14" r="3.3" fill="#F0B93F" />
      <Circle cx="49.5" cy="12.5" r="3.3" fill="#F0B93F" />
      <Path
        d="M18 52c2-8 10-9 15-12 4-7 13-9 19-6 10 1 23 8 26 18z"
        fill="#FFFDF6"
        stroke="#DAD3C2"
        strokeWidth="1.2"
      />
      <Path d="M53 38c0-8 6-12 13-11 0 7-5 12-13 11z" fill="#6E9A48" />
      <Circle cx="45" cy="40" r="5.6" fill="#C8405A" />
      <Circle cx="54" cy="43" r="4.4" fill="#4A4F96" />
      <Rect x="35" y="79" width="26" height="8" rx="3" fill="#2F5694" />
      <Path d="M11 51h74c0 19-15 31-37 31S11 70 11 51z" fill="#4676BD" />
      <Path
        d="M20 62q7-7 14 0t14 0 14 0 14 0"
        fill="none"
        stroke="#D7E5F8"
        strokeWidth="2.2"
        strokeLinecap="round"
      />
    </>
  );
}
