import {decodeRecord} from './recordCodec';

jest.mock('./migrations', () => ({
  FORMAT_VERSION: 2,
  MIGRATIONS: {
    2: state => ({...state, settings: {keepAwake: !state.settings.allowSleep}}),
  },
}));

it('migrates an older record before it validates it', async () => {
  const record = await decodeRecord(
    'settings',
    '{"version":1,"value":{"allowSleep":true}}',
  );

  expect(record).toEqual({value: {keepAwake: false}, fault: null});
});

it('does not migrate a record of the current version', async () => {
  const record = await decodeRecord(
    'settings',
    '{"version":2,"value":{"keepAwake":false}}',
  );

  expect(record).toEqual({value: {keepAwake: false}, fault: null});
});
