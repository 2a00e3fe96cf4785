import type {EdgeInsets} from 'react-native-safe-area-context';

import type {Rect, Size} from '../../../helpers/geometry';
import type {ScopeKind} from '../../../scopes/ScopeWorker';
import type {PresetSlot} from '../../../store/presets';

/** Every rectangle of a layout is in points from the top left of the Monitor screen. */
export interface LayoutInput {
  screenSize: Size;
  insets: EdgeInsets;
  isLandscape: boolean;
  mode: 'controls' | 'sheet' | 'cleanView';
  pictureSize: Size | null;
  /** 0 when no banner is shown. */
  bannerHeight: number;
  hasLegend: boolean;
  /** The scopes to show, in the order of SCOPE_KINDS. */
  scopeKinds: readonly ScopeKind[];
}

export interface TopBarLayout {
  /** Connection state, format and record. */
  indicators: Rect;
  /** Landscape only, where the tab bar is hidden. */
  tabButtons: {presets: Rect; settings: Rect} | null;
  padlock: Rect;
  toolsButton: Rect;
}

export interface ArcLayout {
  joystick: Rect;
  rocker: Rect;
  recallButtons: Record<PresetSlot, Rect>;
  storeButtons: Record<PresetSlot, Rect>;
  /** Replaces the joystick and the rocker in EV mode. */
  evPanel: Rect;
}

export interface ControlLayout {
  arc: ArcLayout;
  evButton: Rect;
  exposureReadouts: Rect;
  /** Portrait only. */
  poseColumn: Rect | null;
}

export interface ScopeLayout {
  scopes: Partial<Record<ScopeKind, Rect>>;
  /** The frozen label and the focus check badge. */
  badges: Rect;
}

/** `status` shares its space with the scopes, badges and legend, which are hidden while it shows. */
export interface OverlayLayout extends ScopeLayout {
  banner: Rect;
  toast: Rect;
  legend: Rect;
  status: Rect;
}

/** A part that the mode does not show is absent. */
export interface MonitorLayout {
  liveView: Rect;
  overlays: OverlayLayout;
  topBar?: TopBarLayout;
  controls?: ControlLayout;
  sheet?: Rect;
  restoreButton?: Rect;
}
