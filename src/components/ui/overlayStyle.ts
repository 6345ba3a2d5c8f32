/** Fills the parent. A plain object, so that third-party components accept it too. */
export const OVERLAY_STYLE = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
} as const;
