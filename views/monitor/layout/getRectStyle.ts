import type {Rect} from '../../../helpers/geometry';

interface RectStyle {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getRectStyle({x, y, width, height}: Rect): RectStyle {
  'worklet';
  return {position: 'absolute', left: x, top: y, width, height};
}
