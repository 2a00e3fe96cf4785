import type {Command} from '../commands';
import type {ModelProfile} from '../profiles';
import {decodeHex, hasBytesAt} from './bytes';

/** One payload layout of a request. Several can share an opcode. */
export interface RequestFormat {
  /** The command set in the high byte and the command id in the low byte. */
  opcode: number;
  /** Null for a payload of variable length. */
  length: number | null;
  /** Returns a falsy value when the payload does not fit this layout. */
  decode(
    payload: Uint8Array,
    view: DataView,
    profile: ModelProfile,
  ): Command | false | undefined;
}

export function defineRequest(
  opcode: number,
  length: number | null,
  decode: RequestFormat['decode'],
): RequestFormat {
  return {opcode, length, decode};
}

/** Defines a request whose payload is always `hex`. */
export function defineConstantRequest(
  opcode: number,
  hex: string,
  command: Command,
): RequestFormat {
  const expected = decodeHex(hex);
  return defineRequest(
    opcode,
    expected.length,
    payload => hasBytesAt(payload, 0, expected) && command,
  );
}
