// Ascent and descent are each font's own (OS/2 table, in ems). libass sizes
// and centres text by them, so the preview does too.
const REGULAR = { ascent: 1.082, descent: 0.304 };
const BOLD = { ascent: 1.132, descent: 0.314 };
const SIMPLIFIED_BOLD = { name: 'NotoSansHans-Bold', ...BOLD };

/** `simplified` is the face that draws what the Traditional one lacks. */
export const FONTS = {
  regular: {
    name: 'NotoSansHant-Regular',
    ...REGULAR,
    simplified: { name: 'NotoSansHans-Regular', ...REGULAR },
  },
  bold: { name: 'NotoSansHant-Bold', ...BOLD, simplified: SIMPLIFIED_BOLD },
  black: {
    name: 'NotoSansHant-Black',
    ascent: 1.16,
    descent: 0.32,
    simplified: SIMPLIFIED_BOLD,
  },
};

export const COLOURS = {
  white: '#FFFFFF',
  yellow: '#FFE14D',
  green: '#7DF29A',
  blue: '#6FD8FF',
  pink: '#FF9ECF',
  black: '#141414',
};

export const ANIMATIONS = ['none', 'fade', 'pop', 'highlight'];

const template = (font, color, animation, boxed = false) => ({
  style: { font, color, animation },
  boxed,
});

/** Choosing a template sets a layer's `style`; each part can then be changed. */
export const TEMPLATES = {
  classic: template('bold', COLOURS.white, 'none'),
  boxed: template('regular', COLOURS.white, 'fade', true),
  punch: template('black', COLOURS.yellow, 'pop'),
  karaoke: template('black', COLOURS.white, 'highlight'),
  ink: template('bold', COLOURS.black, 'fade'),
  sticker: template('bold', COLOURS.black, 'pop', true),
};

export const templateStyle = templateId => ({
  templateId,
  ...TEMPLATES[templateId].style,
});

/** The outline or box behind text of this colour. */
export const backingOf = color =>
  color === COLOURS.black ? COLOURS.white : COLOURS.black;

/** The colour that words turn once they are spoken. */
export function highlightOf(color) {
  if (color === COLOURS.black) {
    return '#C81E1E';
  }
  return color === COLOURS.white ? COLOURS.yellow : COLOURS.white;
}
