import { icons as emojiSet } from '@iconify-json/fluent-emoji';
import sharp from 'sharp';

// The objects are Microsoft's Fluent Emoji, under the MIT licence.

const WIDTH = 900;
const HEIGHT = 1200;

/** Each photo of a listing shows the object from another framing. */
const FRAMINGS = [
  { size: 600, rotation: 0 },
  { size: 760, rotation: -10 },
  { size: 500, rotation: 8 },
] as const;

export interface DemoPicture {
  /** The name of an icon in `@iconify-json/fluent-emoji`. */
  object: string;
  /** The hue of the backdrop, in degrees. */
  hue: number;
  framingIndex?: number;
}

/** Renders a JPEG of one object on a soft backdrop with a floor shadow. */
export function renderDemoPicture({ object, hue, framingIndex = 0 }: DemoPicture): Promise<Buffer> {
  const icon = emojiSet.icons[object];
  if (!icon) {
    throw new Error(`@iconify-json/fluent-emoji has no icon "${object}"`);
  }
  const { size, rotation } = FRAMINGS[framingIndex % FRAMINGS.length] ?? FRAMINGS[0];
  const centerX = WIDTH / 2;
  const centerY = HEIGHT * 0.45;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
      <radialGradient id="backdrop" cy="40%" r="80%">
        <stop offset="0" stop-color="hsl(${hue}, 85%, 90%)" />
        <stop offset="1" stop-color="hsl(${hue}, 55%, 60%)" />
      </radialGradient>
      <radialGradient id="shadow"><stop offset="0" stop-opacity="0.35" /><stop offset="1" stop-opacity="0" /></radialGradient>
      <rect width="100%" height="100%" fill="url(#backdrop)" />
      <ellipse cx="${centerX}" cy="${centerY + size * 0.46}" rx="${size * 0.5}" ry="${size * 0.08}" fill="url(#shadow)" />
      <g transform="rotate(${rotation} ${centerX} ${centerY})">
        <svg x="${centerX - size / 2}" y="${centerY - size / 2}" width="${size}" height="${size}" viewBox="0 0 32 32">${icon.body}</svg>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
