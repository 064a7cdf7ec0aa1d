const CMAP_TAG = 0x636d6170;
const ENCODING = { windowsBmp: 0x30001, unicodeBmp: 0x3 };

/** In our fonts, all that `withFullCharacterMap` needs lies in these first bytes. */
export const FONT_HEAD_BYTES = 16384;

/**
 * libass takes a font's first Windows character map, which stops at U+FFFF and
 * so lacks 𨋢. Relabelling that map, in place, makes it take the full one.
 */
export function withFullCharacterMap(font) {
  const view = new DataView(font.buffer, font.byteOffset, font.length);
  let table = 12;
  while (view.getUint32(table) !== CMAP_TAG) {
    table += 16;
  }
  const cmap = view.getUint32(table + 8);
  for (let i = 0; i < view.getUint16(cmap + 2); i++) {
    if (view.getUint32(cmap + 4 + 8 * i) === ENCODING.windowsBmp) {
      view.setUint32(cmap + 4 + 8 * i, ENCODING.unicodeBmp);
    }
  }
  return font;
}
