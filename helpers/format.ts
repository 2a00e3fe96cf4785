/** Shown for a value that the camera has not reported or a preset does not hold. */
export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';

/** Formats with one decimal. A value that rounds to zero has no sign. */
function formatDecimal(value: number, positiveSign = ''): string {
  const digits = Math.abs(value).toFixed(1);
  if (digits === '0.0') {
    return digits;
  }
  return (value < 0 ? MINUS_SIGN : positiveSign) + digits;
}

export function formatDegrees(degrees: number | null): string {
  return degrees === null ? MISSING_VALUE : `${formatDecimal(degrees)}°`;
}

export function formatZoom(zoom: number | null): string {
  return zoom === null ? MISSING_VALUE : `${formatDecimal(zoom)}×`;
}

export function formatEv(ev: number | null): string {
  return ev === null ? MISSING_VALUE : formatDecimal(ev, '+');
}

export function formatKelvin(kelvin: number | null): string {
  return kelvin === null ? MISSING_VALUE : `${kelvin}K`;
}
