import {formatRequest} from '../../../test/support/formatRequest';
import {formatHex, parseHex} from '../../../test/support/hex';
import {encodeRequest} from '../duml/request';
import * as messages from './sessionMessages';

it.each([
  ['wake', messages.WAKE_REQUEST, 0xcb1b, '550f04a202f01bcb40002b04009ab9'],
  ['approval', messages.APPROVAL_REPLY, 4, '550e046602070400c00746003528'],
  [
    'access point',
    messages.START_ACCESS_POINT_REQUEST,
    0xcb1d,
    '55110492021c1dcb40531000000000894a',
  ],
])('reproduces the captured %s frame', (_, request, sequence, expected) => {
  expect(formatHex(encodeRequest(request, sequence))).toBe(expected);
});

it.each([
  [
    'pairing',
    messages.createPairingRequest('ab1'),
    '07/45 07 40 03616231046f736d6f',
  ],
  ['keepalive', messages.KEEPALIVE_REQUEST, '00/2b f0 40 0101'],
  ['SSID', messages.READ_SSID_REQUEST, '07/07 07 40'],
  ['password', messages.READ_PASSWORD_REQUEST, '07/0e 07 40'],
])('encodes the %s request', (_, request, expected) => {
  expect(formatRequest(request)).toBe(expected);
});

it.each([
  [0x45, 0xc0, '0001', 'approved'],
  [0x45, 0xc0, '0002', 'prompting'],
  [0x45, 0xc0, '0006', 'refused'],
  [0x45, 0xc0, 'e0', 'refused'],
  [0x45, 0xc0, '', null],
  [0x46, 0x40, '01', 'approved'],
  [0x07, 0xc0, '0001', null],
])(
  'reads command id %d with flags %d and payload "%s" as pairing status %s',
  (commandId, flags, hex, expected) => {
    const frame = {commandSet: 0x07, commandId, flags, payload: parseHex(hex)};

    expect(messages.parsePairingStatus(frame)).toBe(expected);
  },
);

it.each([
  ['00 05 436166c3a9', {type: 'value', text: 'Café'}],
  ['00 00', {type: 'notReady'}],
  ['00 05 4361', {type: 'notReady'}],
  ['00', {type: 'withheld'}],
  ['e4 00', {type: 'withheld'}],
])('reads the credential reply %s as %j', (hex, expected) => {
  expect(messages.parseCredentialReply(parseHex(hex))).toEqual(expected);
});
