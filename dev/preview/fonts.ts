import lucideFontUrl from '@react-native-vector-icons/lucide/fonts/Lucide.ttf?url';

const appFontUrls = import.meta.glob<string>('../../apps/mobile/assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Registers each font under its file name, as Android does. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries({ ...appFontUrls, 'Lucide.ttf': lucideFontUrl }).map(
    ([path, url]) => new FontFace(path.replace(/^.*\/|\.ttf$/g, ''), `url(${url})`),
  );
  for (const fontFace of await Promise.all(fontFaces.map(face => face.load()))) {
    document.fonts.add(fontFace);
  }
}
