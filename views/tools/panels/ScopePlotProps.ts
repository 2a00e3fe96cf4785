import type {SkImage} from '@shopify/react-native-skia';
import type {SharedValue} from 'react-native-reanimated';

import type {Size} from '../../../helpers/geometry';

export interface ScopePlotProps {
  /** The inside of the panel, in points. */
  size: Size;
  image: SharedValue<SkImage | null>;
}
