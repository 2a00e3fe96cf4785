import {createDatagram, DATAGRAM_TYPES} from '../codecs/datagrams';
import {createRandomSource} from '../random';
import {createDefaultConditions} from './conditions';
import {RadioPath} from './RadioPath';

const createPath = (conditions = {}) =>
  new RadioPath(
    {...createDefaultConditions(), ...conditions},
    createRandomSource(1),
  );

/** Sends video datagrams 1, 2 and 3, and returns the sequences that arrive. */
function sendThreeDatagrams(path: RadioPath) {
  const sequences = [];
  const send = path.createChannel(datagram => sequences.push(datagram[4]));
  for (const sequence of [1, 2, 3]) {
    send(
      createDatagram({connectionId: 1, sequence, type: DATAGRAM_TYPES.video}, 8)
        .datagram,
    );
  }
  jest.runAllTimers();
  return sequences;
}

it.each([
  [{isOutage: true}, []],
  [{videoLossRate: 1}, []],
  [{lossRate: 1}, [1, 2, 3]],
  [{reorderRate: 1}, [2, 1, 3]],
  [{duplicateRate: 1}, [1, 1, 2, 2, 3, 3]],
])('with %j delivers the video datagrams %j', (conditions, expected) => {
  expect(sendThreeDatagrams(createPath(conditions))).toEqual(expected);
});

it('drops only the next datagram of the chosen type', () => {
  const path = createPath();

  path.dropNextDatagram('reply');
  path.dropNextDatagram('video');

  expect(sendThreeDatagrams(path)).toEqual([2, 3]);
});
