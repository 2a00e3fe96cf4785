import {render, screen} from '@testing-library/react-native';

import {setFontScale} from '../../test/support/setFontScale';
import {SegmentedPicker} from './SegmentedPicker';

const OPTIONS = [
  {value: 'auto', label: 'Auto'},
  {value: 'portrait', label: 'Portrait'},
];

it.each([
  [1, 13],
  [1.3, 13],
  [2.6, 6.5],
])('at font scale %d sets the font size to %d', (fontScale, fontSize) => {
  setFontScale(fontScale);

  render(
    <SegmentedPicker
      label="Orientation"
      options={OPTIONS}
      value="auto"
      onChange={jest.fn()}
    />,
  );

  expect(screen.getByText('Portrait')).toHaveStyle({fontSize});
});
