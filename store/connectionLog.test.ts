import {appendLogEntry, connectionLogSlice} from './connectionLog';

it('keeps the last 500 entries', () => {
  const entries = Array.from({length: 502}, (_, index) =>
    appendLogEntry('link', `Event ${index + 1}`),
  ).reduce(connectionLogSlice.reducer, []);

  expect(entries).toHaveLength(500);
  expect(entries[0]).toMatchObject({id: 3, message: 'Event 3'});
  expect(entries[499]).toMatchObject({id: 502, message: 'Event 502'});
});
