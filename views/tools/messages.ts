export const messages = {
  title: 'Tools',
  sections: {
    scopes: 'Scopes',
    exposure: 'Exposure',
    focus: 'Focus',
    framing: 'Framing',
  },
  tools: {
    waveform: 'Waveform',
    histogram: 'Histogram',
    vectorscope: 'Vectorscope',
    falseColor: 'False color',
    zebra: 'Zebra',
    peaking: 'Focus peaking',
    focusCheck: 'Focus check',
    grid: 'Grid',
  },
  ire: 'IRE',
  formatIre: (ire: number): string => `${ire} IRE`,
  zebraThreshold: 'Zebra threshold',
  zebraReplaced: 'Hidden while false color is on',
  formatLogNote: (colorMode: string, clipIre: number): string =>
    colorMode === 'D-Log'
      ? `D-Log clips near ${clipIre} IRE. Lower the threshold to see clipped highlights.`
      : `${colorMode} can clip below this level. Lower the threshold to see clipped highlights.`,
  formatFocusCheckHint: (magnification: number): string =>
    `${magnification}×, also by double tap`,
  pickers: {
    peakingColor: {
      label: 'Color',
      accessibilityLabel: 'Peaking color',
      options: [
        {value: 'red', label: 'Red'},
        {value: 'blue', label: 'Blue'},
        {value: 'white', label: 'White'},
      ],
    },
    peakingLevel: {
      label: 'Sensitivity',
      accessibilityLabel: 'Peaking sensitivity',
      options: [
        {value: 'low', label: 'Low'},
        {value: 'mid', label: 'Medium'},
        {value: 'high', label: 'High'},
      ],
    },
    gridType: {
      label: 'Type',
      accessibilityLabel: 'Grid type',
      options: [
        {value: 'thirds', label: 'Thirds'},
        {value: 'center', label: 'Centre cross'},
      ],
    },
  },
  cleanView: 'Clean view',
  cleanViewHint: 'Hides the controls, for screen mirroring',
  legend: 'False color legend',
  bandNames: {
    purple: 'Purple',
    blue: 'Blue',
    green: 'Green',
    pink: 'Pink',
    yellow: 'Yellow',
    red: 'Red',
  },
} as const;
