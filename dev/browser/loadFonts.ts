import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const textFontUrlsByPath = import.meta.glob<string>(
  '../../assets/fonts/*.ttf',
  { eager: true, import: 'default' },
);

/** Registers each font under its file's base name, as iOS and Android do. */
export async function loadFonts(): Promise<void> {
  await Promise.all([
    loadFont('MaterialDesignIcons', iconFontUrl),
    ...Object.entries(textFontUrlsByPath).map(([path, url]) =>
      loadFont(path.replace(/^.*\/|\.ttf$/g, ''), url),
    ),
  ]);
}

async function loadFont(family: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}
