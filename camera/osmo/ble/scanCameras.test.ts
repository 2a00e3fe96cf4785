import {parseHex} from '../../../test/support/hex';
import {scanCameras} from './scanCameras';

const POCKET_4_PRO_DATA = 'aa08 000000ee000400000020da000010';

function scanReports(...reports) {
  const cameras = [];
  const startScan = onAdvertisement =>
    reports.forEach(({name = null, data = null, rssiDbm = null}) =>
      onAdvertisement({
        deviceId: 'device-1',
        name,
        manufacturerData: data && parseHex(data),
        rssiDbm,
      }),
    );
  scanCameras({startScan}, camera => cameras.push(camera), jest.fn());
  return cameras;
}

it.each([
  ['Pocket 4 Pro', 'its product type', {data: POCKET_4_PRO_DATA}],
  ['Pocket 4', 'its product type', {data: 'c0e5 000000ee000400000020db000010'}],
  ['Pocket 3', 'its model id', {data: 'aa08 20008058b858000000'}],
  [
    'Pocket 4',
    'its model id, despite its name',
    {name: 'Pocket 3', data: 'aa08 2101'},
  ],
  ['Pocket 4 Pro', 'its default name', {name: 'OsmoPocket4P-4B01'}],
  ['Pocket 4', 'a name with spaces', {name: 'Osmo Pocket 4'}],
  [
    'Pocket 3',
    'its name when the model id is zero',
    {name: 'OsmoPocket3', data: 'aa08 0000'},
  ],
])('identifies a %s by %s', (model, _, report) => {
  expect(scanReports(report)).toMatchObject([{model}]);
});

it.each([
  ['another DJI model', {name: 'Pocket 3', data: 'aa08 1900c08c582300000003'}],
  ['a rebranded camera', {data: 'aaf7 20008058b858000000'}],
  ['another maker', {name: 'Headphones', data: '4c00 2000'}],
  ['a device without name or data', {}],
])('does not list %s', (_, report) => {
  expect(scanReports(report)).toEqual([]);
});

it('merges a name and manufacturer data that arrive apart', () => {
  const cameras = scanReports(
    {name: 'Studio Left', rssiDbm: -48},
    {data: POCKET_4_PRO_DATA},
  );

  expect(cameras).toEqual([
    {
      id: 'device-1',
      name: 'Studio Left',
      model: 'Pocket 4 Pro',
      verified: true,
      rssiDbm: -48,
    },
  ]);
});

it('names a camera after its model until its name arrives', () => {
  expect(scanReports({data: 'aa08 20'})).toMatchObject([
    {name: 'Osmo Pocket 3', verified: false},
  ]);
});
