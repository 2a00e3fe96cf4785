import type {Emitter} from 'nanoevents';

import type {CameraLinkEvents} from '../CameraLink';

/** The link's event emitter, which its parts share. */
export type LinkEmitter = Emitter<CameraLinkEvents>;
