import type {UdpChannel} from '../datalink/UdpChannel';
import {
  AccessUnitAssembler,
  type AccessUnitHandlers,
} from './AccessUnitAssembler';
import {ReorderBuffer} from './ReorderBuffer';

/** Turns the video datagrams of `channel` into access units until it closes. */
export function receiveVideo(
  channel: UdpChannel,
  handlers: AccessUnitHandlers,
): void {
  const assembler = new AccessUnitAssembler(handlers);
  let buffer: ReorderBuffer | null = null;
  channel.events.on('videoFragment', (sequence, data) => {
    buffer ??= new ReorderBuffer(channel.getFirstVideoSequence(), assembler);
    buffer.pushFragment(sequence, data);
  });
  channel.events.on('close', () => buffer?.clear());
}
