import { Dimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../src/components/primitives/Text';

/** A browser has no font scale. Above MAX_FONT_SCALE, Text applies the capped size itself. */
export function emulateLargestText(): void {
  Dimensions.get('window').fontScale = MAX_FONT_SCALE + 0.01;
}
