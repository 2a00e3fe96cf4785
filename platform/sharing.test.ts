import {Share} from 'react-native';

import {sharing} from './sharing';

it('passes the text to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: 'dismissedAction'});

  await sharing.shareText('Paired');

  expect(Share.share).toHaveBeenCalledWith({message: 'Paired'});
});
