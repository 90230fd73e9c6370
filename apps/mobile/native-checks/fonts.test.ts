import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { FONT_FAMILIES } from '../src/presentation/theme/typography';
import { readAppFile, resolveAppPath } from './project-files';

const fontFamilies = Object.values(FONT_FAMILIES).flatMap(Object.values);

// Android finds a font by its file name, and iOS by a name in its `name` table, which is UTF-16BE.
it.each(fontFamilies)('%s.ttf contains its file name as a font name', fontFamily => {
  const fontFile = readFileSync(resolveAppPath('assets/fonts', `${fontFamily}.ttf`));

  expect(fontFile.includes(Buffer.from(fontFamily, 'utf16le').swap16())).toBe(true);
});

it('Gradle packages the assets directory', () => {
  expect(readAppFile('android/app/build.gradle')).toContain('assets.srcDir(file("../../assets"))');
});
