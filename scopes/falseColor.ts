interface FalseColorBand {
  /** Inclusive. */
  minimumIre: number;
  /** Exclusive. */
  maximumIre: number;
  /** The level that the legend shows. */
  nominalIre: number;
  name: 'purple' | 'blue' | 'green' | 'pink' | 'yellow' | 'red';
  color: string;
}

// prettier-ignore
export const FALSE_COLOR_BANDS: readonly FalseColorBand[] = [
  {name: 'purple', color: '#8E3BD9', minimumIre: 0, maximumIre: 2.5, nominalIre: 0},
  {name: 'blue', color: '#2F6BFF', minimumIre: 2.5, maximumIre: 4, nominalIre: 3},
  {name: 'green', color: '#34C759', minimumIre: 38, maximumIre: 42, nominalIre: 40},
  {name: 'pink', color: '#FF8FB8', minimumIre: 52, maximumIre: 56, nominalIre: 54},
  {name: 'yellow', color: '#FFE030', minimumIre: 97, maximumIre: 99, nominalIre: 98},
  {name: 'red', color: '#FF3B30', minimumIre: 99, maximumIre: 101, nominalIre: 100},
];
