import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

export function Amphora(): ReactElement {
  return (
    <>
      <Path
        d="M39 22c-16-4-21 8-10 22M57 22c16-4 21 8 10 22"
        fill="none"
        stroke="#A5502F"
        strokeWidth="4.6"
        strokeLinecap="round"
      />
      <Path
        d="M39 14h18v12c0 7 16 9 16 24 0 13-11 25-18 31H41c-7-6-18-18-18-31 0-15 16-17 16-24z"
        fill="#CF7145"
      />
      <Path d="M23.6 45h48.8c1 4 .7 9-1 14H24.6c-1.7-5-2-10-1-14z" fill="#45315F" />
      <Path
        d="m27 55 5.25-6 5.25 6 5.25-6L48 55l5.25-6 5.25 6 5.25-6L69 55"
        fill="none"
        stroke="#F3D9A4"
        strokeWidth="2"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M33 66h30" stroke="#A5502F" strokeWidth="2" strokeLinecap="round" />
      <Rect x="34" y="9" width="28" height="7" rx="3.5" fill="#A5502F" />
      <Rect x="35" y="80" width="26" height="7" rx="3.5" fill="#A5502F" />
    </>
  );
}
