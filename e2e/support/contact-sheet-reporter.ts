import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';

import type { Reporter, TestCase, TestResult } from '@playwright/test/reporter';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../../screenshots');
const COLUMN_COUNT = 5;
const SCREENS_PER_SHEET = 10;
const CAPTION_HEIGHT = 30;
const BACKGROUND = '#dde1ea';

async function addCaption({ name, image }) {
  const caption = `<svg width="360" height="${CAPTION_HEIGHT}"><text x="4" y="21" font-family="sans-serif" font-size="18">${name}</text></svg>`;
  return sharp(image)
    .extend({ top: CAPTION_HEIGHT, background: BACKGROUND })
    .composite([{ input: Buffer.from(caption), top: 0, left: 0 }])
    .toBuffer();
}

async function writeContactSheet(screens, outputPath: string) {
  const tiles = await Promise.all(screens.map(addCaption));
  const join = { across: Math.min(COLUMN_COUNT, tiles.length), shim: 12, background: BACKGROUND };
  await (tiles.length === 1 ? sharp(tiles[0]) : sharp(tiles, { join })).toFile(outputPath);
}

/** Writes `screenshots/<project>/<screen>.png`, and `screenshots/<feature>.<project>.<number>.png` with ten screens each. */
export default class ContactSheetReporter implements Reporter {
  screensBySheet = new Map();

  onTestEnd(test: TestCase, result: TestResult) {
    const projectName = test.parent.project().name;
    const sheetName = `${basename(test.location.file, '.screens.ts')}.${projectName}`;
    const screens = result.attachments
      .filter(({ name }) => name.startsWith('screen:'))
      .map(({ name, body }) => ({
        name: name.replace('screen:', ''),
        image: body,
        projectName,
        line: test.location.line,
      }));
    this.screensBySheet.set(sheetName, [...(this.screensBySheet.get(sheetName) ?? []), ...screens]);
  }

  async onEnd() {
    for (const [sheetName, screens] of this.screensBySheet) {
      screens.sort((first, second) => first.line - second.line);
      for (const { name, image, projectName } of screens) {
        await mkdir(join(OUTPUT_DIRECTORY, projectName), { recursive: true });
        await writeFile(join(OUTPUT_DIRECTORY, projectName, `${name}.png`), image);
      }
      for (let index = 0; index < screens.length; index += SCREENS_PER_SHEET) {
        const outputPath = join(OUTPUT_DIRECTORY, `${sheetName}.${index / SCREENS_PER_SHEET + 1}.png`);
        await writeContactSheet(screens.slice(index, index + SCREENS_PER_SHEET), outputPath);
        console.log(outputPath);
      }
    }
  }
}
