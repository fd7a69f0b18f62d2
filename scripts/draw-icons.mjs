// Draws the app's icons. Run it after changing the mark or the palette, and commit the pictures.
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { fromRoot } from './paths.mjs';

const backdrop = `
  <linearGradient id="navy" x2="1" y2="1"><stop stop-color="#07519C"/><stop offset="1" stop-color="#021C36"/></linearGradient>
  <rect width="100" height="100" fill="url(#navy)"/>`;

const shield = (scale) => `
  <g transform="translate(50 50) scale(${scale})">
    <path d="M0-30C8-25 16-23 25-22C26 4 18 21 0 31C-18 21-26 4-25-22C-16-23-8-25 0-30Z" fill="#fff"/>
    <path d="M-10 0l7 8 14-17" fill="none" stroke="#07519C" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;

function draw(file, side, shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(fromRoot('app', file));
}

await mkdir(fromRoot('app/public/icons'), { recursive: true });
await draw('assets/icon.png', 1024, backdrop + shield(1));
await draw('assets/adaptive-icon.png', 1024, shield(0.7));
// Android shows only this one's outline.
await draw('assets/notification-icon.png', 96, shield(1.4));
for (const side of [32, 192, 512]) await draw(`public/icons/icon-${side}.png`, side, backdrop + shield(1));
