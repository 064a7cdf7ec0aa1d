import simplifiedBold from '../../../node_modules/@embedpdf/fonts-sc/fonts/NotoSansHans-Bold.otf?url';
import simplifiedRegular from '../../../node_modules/@embedpdf/fonts-sc/fonts/NotoSansHans-Regular.otf?url';
import black from '../../../node_modules/@embedpdf/fonts-tc/fonts/NotoSansHant-Black.otf?url';
import bold from '../../../node_modules/@embedpdf/fonts-tc/fonts/NotoSansHant-Bold.otf?url';
import regular from '../../../node_modules/@embedpdf/fonts-tc/fonts/NotoSansHant-Regular.otf?url';

const ADDRESSES = {
  'NotoSansHant-Regular': regular,
  'NotoSansHant-Bold': bold,
  'NotoSansHant-Black': black,
  'NotoSansHans-Regular': simplifiedRegular,
  'NotoSansHans-Bold': simplifiedBold,
};

// The browser fetches a face when text first uses it.
for (const [name, address] of Object.entries(ADDRESSES)) {
  document.fonts.add(new FontFace(name, `url("${address}")`));
}

// The system's fonts draw what ours lack.
export const fontFamilyOf = ({ name, simplified }) =>
  `${name}, ${simplified.name}, sans-serif`;

/** For FFmpeg's twin. */
export async function readFont(name) {
  const response = await fetch(ADDRESSES[name]);
  if (!response.ok) {
    throw new Error(`${name} did not load (${response.status})`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
