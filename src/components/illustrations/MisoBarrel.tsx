import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

export function MisoBarrel(): ReactElement {
  return (
    <>
      <Path d="M60 34 73 11" stroke="#E3BC84" strokeWidth="5.5" strokeLinecap="round" />
      <Path d="M16 36h64l-6 44c-.6 4-12 7-26 7s-25.4-3-26-7z" fill="#C98B4B" />
      <Path d="M63 36h17l-6 44c-.4 2.6-6 5-14 6.2z" fill="#B27639" />
      <Path d="m32 42 2.5 43M48 44v43M63.5 42 61 85" stroke="#9A6129" strokeWidth="1.2" />
      <Ellipse cx="48" cy="36" rx="32" ry="9" fill="#E3BC84" />
      <Ellipse cx="48" cy="36" rx="27.5" ry="6.3" fill="#6F3A1B" />
      <Path d="M24 37c3-7 9-6 13-11 4-4 12-4 16 0 6 1 15 4 19 11-8 6-40 6-48 0z" fill="#99502A" />
      <Path
        d="M38 31c3-3 8-4 12-1"
        fill="none"
        stroke="#C47843"
        strokeWidth="2.2"
        strokeLinecap="round"
      />
      <Path
        d="M18.5 53c12 9 47 9 59 0M21 71c11 8 43 8 54 0"
        fill="none"
        stroke="#4F5B33"
        strokeWidth="4.6"
        strokeLinecap="round"
      />
    </>
  );
}
