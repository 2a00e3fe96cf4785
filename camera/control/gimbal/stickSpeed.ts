import type {GimbalProfile} from '../../CameraLink';

type SpeedTable = GimbalProfile['stickSpeeds'];
type Column = keyof SpeedTable[number];

/** Interpolates linearly between the rows and keeps the sign. A value beyond the table gets its last row. */
function interpolateTable(
  table: SpeedTable,
  from: Column,
  to: Column,
  value: number,
): number {
  const magnitude = Math.min(Math.abs(value), table[table.length - 1][from]);
  const upperIndex = Math.max(
    1,
    table.findIndex(row => row[from] >= magnitude),
  );
  const lower = table[upperIndex - 1];
  const upper = table[upperIndex];
  const fraction = (magnitude - lower[from]) / (upper[from] - lower[from]);
  return Math.sign(value) * (lower[to] + fraction * (upper[to] - lower[to]));
}

export function getSpeedForDeflection(
  table: SpeedTable,
  deflection: number,
): number {
  return interpolateTable(table, 'deflection', 'degreesPerSecond', deflection);
}

export function getDeflectionForSpeed(
  table: SpeedTable,
  degreesPerSecond: number,
): number {
  return interpolateTable(
    table,
    'degreesPerSecond',
    'deflection',
    degreesPerSecond,
  );
}
