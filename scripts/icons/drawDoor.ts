interface DoorPalette {
  wall: string;
  wallHighlight: string;
  floor: string;
  outline: string;
  door: string;
  pauseBars: string;
  light: string;
  brightLight: string;
  distantLight: string;
}

export const LIGHT_PALETTE: DoorPalette = {
  wall: '#B9DAFF',
  wallHighlight: '#F2F8FF',
  floor: '#FFFFFF',
  outline: '#0B1020',
  door: '#007AFF',
  pauseBars: '#FFFFFF',
  light: '#FFC24D',
  brightLight: '#FFEFC2',
  distantLight: '#FFD98A',
};

export const DARK_PALETTE: DoorPalette = {
  wall: '#12264A',
  wallHighlight: '#24569B',
  floor: '#0B1020',
  outline: '#05070F',
  door: '#3B82DB',
  pauseBars: '#EEF2FC',
  light: '#EDB650',
  brightLight: '#FFE6AE',
  distantLight: '#D98F2B',
};

/** iOS maps the luminance of a tinted icon to the user's colour. */
export const TINTED_PALETTE: DoorPalette = {
  wall: '#1C1C1C',
  wallHighlight: '#474747',
  floor: '#000000',
  outline: '#000000',
  door: '#858585',
  pauseBars: '#FFFFFF',
  light: '#E0E0E0',
  brightLight: '#FFFFFF',
  distantLight: '#9E9E9E',
};

/** The door in its room, with light across the floor. Fills a 1024 × 1024 square. */
export function drawDoorScene(palette: DoorPalette): string {
  return wrapInSvg(
    '0 0 1024 1024',
    `<radialGradient id="wall" cy=".46" r=".62">
      <stop stop-color="${palette.wallHighlight}"/>
      <stop offset="1" stop-color="${palette.wall}"/>
    </radialGradient>
    <linearGradient id="beam" x2="0" y2="1">
      <stop stop-color="${palette.light}"/>
      <stop offset="1" stop-color="${palette.distantLight}"/>
    </linearGradient>
    <rect width="1024" height="1024" fill="url(#wall)"/>
    <rect y="770" width="1024" height="254" fill="${palette.floor}"/>
    <path d="M580 770H726L1024 972V1024H662Z" fill="url(#beam)"/>
    <path d="M0 770H298M726 770H1024" stroke="${palette.outline}" stroke-width="28"/>
    ${drawDoorShapes(palette, { hasThreshold: false })}`,
  );
}

/** The door alone, on a transparent square. */
export function drawDoor(palette: DoorPalette): string {
  return wrapInSvg('142 150 740 740', drawDoorShapes(palette, { hasThreshold: true }));
}

function drawDoorShapes(palette: DoorPalette, { hasThreshold }: { hasThreshold: boolean }): string {
  return `<linearGradient id="doorway" x2="0" y2="1">
      <stop stop-color="${palette.brightLight}"/>
      <stop offset=".8" stop-color="${palette.light}"/>
    </linearGradient>
    <g stroke="${palette.outline}" stroke-width="28" stroke-linejoin="round" stroke-linecap="round">
      <path d="M298 770V180H726V770${hasThreshold ? 'Z' : ''}" fill="url(#doorway)"/>
      <path d="M298 180L590 250V858L298 770Z" fill="${palette.door}"/>
    </g>
    <path d="M378 402l46 12v190l-46-12ZM464 425l46 12v190l-46-12Z" fill="${palette.pauseBars}"
      stroke="${palette.pauseBars}" stroke-width="8" stroke-linejoin="round"/>`;
}

function wrapInSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}
