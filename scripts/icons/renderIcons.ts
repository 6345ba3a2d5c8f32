import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { DARK_PALETTE, drawDoor, drawDoorScene, LIGHT_PALETTE, TINTED_PALETTE } from './drawDoor';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const IMAGES: [outputPath: string, pixelWidth: number, svg: string][] = [
  ['assets/images/icon-light.png', 1024, drawDoorScene(LIGHT_PALETTE)],
  ['assets/images/icon-dark.png', 1024, drawDoorScene(DARK_PALETTE)],
  ['assets/images/icon-tinted.png', 1024, drawDoorScene(TINTED_PALETTE)],
  ['assets/images/splash-light.png', 480, drawDoor(LIGHT_PALETTE)],
  ['assets/images/splash-dark.png', 480, drawDoor(DARK_PALETTE)],
  [
    'modules/screen-time/ios/targets/ShieldConfiguration/ShieldIcon@3x.png',
    300,
    drawDoor(LIGHT_PALETTE),
  ],
  ['dev/favicon.png', 96, drawDoor(LIGHT_PALETTE)],
];

for (const [outputPath, pixelWidth, svg] of IMAGES) {
  const absolutePath = path.join(PROJECT_ROOT, outputPath);
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: pixelWidth },
    font: { loadSystemFonts: false },
  });
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, renderer.render().asPng());
  console.log(`Wrote ${outputPath}`);
}
