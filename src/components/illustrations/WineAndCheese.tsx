import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

export function WineAndCheese(): ReactElement {
  return (
    <>
      <Path
        d="M26 12h10v18c0 6 9 8 9 18v33c0 3-2 5-5 5H22c-3 0-5-2-5-5V48c0-10 9-12 9-18z"
        fill="#2C7A70"
      />
      <Rect x="25" y="8" width="12" height="13" rx="2.5" fill="#B8423A" />
      <Path d="M17 52h28v21H17z" fill="#FFFDF6" />
      <Circle cx="28" cy="60" r="2.6" fill="#7B4B8F" />
      <Circle cx="33.5" cy="60" r="2.6" fill="#7B4B8F" />
      <Circle cx="30.8" cy="64.8" r="2.6" fill="#7B4B8F" />
      <Path d="m38 63 32-21c10 2 18 9 20 18z" fill="#FBDC7E" />
      <Path d="m38 63 52-3v21c0 2-1 3-3 3.2L41 87c-2 0-3-1-3-3z" fill="#F0B93F" />
      <Circle cx="51" cy="75" r="4.6" fill="#D2932A" />
      <Circle cx="67" cy="69.5" r="3" fill="#D2932A" />
      <Circle cx="79" cy="76" r="4" fill="#D2932A" />
      <Ellipse cx="69" cy="53" rx="4.6" ry="2.3" fill="#F0B93F" />
    </>
  );
}
