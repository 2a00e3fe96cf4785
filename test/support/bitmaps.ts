const listPoints = ({width, height}) =>
  Array.from({length: width * height}, (_, index) => ({
    x: index % width,
    y: (index / width) | 0,
  }));

/** `getPixelColor(x, y)` returns a grey level or `[red, green, blue]`. */
export function createFrame(getPixelColor, size = {width: 256, height: 144}) {
  const pixels = new Uint8Array(size.width * size.height * 4).fill(255);
  listPoints(size).forEach(({x, y}, index) => {
    const color = getPixelColor(x, y);
    pixels.set(
      typeof color === 'number' ? [color, color, color] : color,
      index * 4,
    );
  });
  return {format: 'rgba', ...size, pixels};
}

/** Returns `[red, green, blue]`. */
export function getColor({format, width, pixels}, x: number, y: number) {
  const index = y * width + x;
  return format === 'gray'
    ? [pixels[index], pixels[index], pixels[index]]
    : [pixels[index * 4], pixels[index * 4 + 1], pixels[index * 4 + 2]];
}

export const findPoints = (bitmap, isMatch: (color: number[]) => boolean) =>
  listPoints(bitmap).filter(({x, y}) => isMatch(getColor(bitmap, x, y)));

export const isLit = (color: number[]) => color.some(value => value > 0);
