// Every text colour keeps a contrast of 4.5 on its ground: see palettes.test.js.
const tone = (text, tint) => ({ text, tint });

const fixed = {
  onHero: '#FFFFFF',
  onHeroMuted: '#C4C4C4',
  heroWash: '#FFFFFF1F',
  recording: '#DC2626',
  onRecording: '#FFFFFF',
  video: '#000000',
  onVideo: '#FFFFFF',
  videoWash: '#000000B8',
  scrim: '#00000080',
  clear: 'transparent',
};

export const light = {
  color: {
    ...fixed,
    ground: '#F9FAFB',
    surface: '#FFFFFF',
    quiet: '#F3F4F6',
    border: '#E0E0E0',
    outline: '#878D99',
    text: '#1A1A1A',
    muted: '#5F6673',
    primary: '#1A1A1A',
    onPrimary: '#FFFFFF',
    hero: '#1A1A1A',
    highlight: '#FDE68A',
  },
  tone: {
    neutral: tone('#4B5563', '#F3F4F6'),
    info: tone('#1559B7', '#E3F2FD'),
    success: tone('#166534', '#E8F5E8'),
    waiting: tone('#854D0E', '#FFF3CD'),
    danger: tone('#B91C1C', '#FEF2F2'),
    violet: tone('#6D28D9', '#F1EBFE'),
    teal: tone('#0F6660', '#DDF5F1'),
    pink: tone('#A81758', '#FCE7F3'),
    orange: tone('#9A3412', '#FFEDD5'),
    lime: tone('#3F6212', '#ECFCCB'),
  },
};

export const dark = {
  color: {
    ...fixed,
    ground: '#0F1114',
    surface: '#1A1D21',
    quiet: '#272B31',
    border: '#33383F',
    outline: '#757D89',
    text: '#F3F4F6',
    muted: '#A8AFBA',
    primary: '#F3F4F6',
    onPrimary: '#1A1A1A',
    hero: '#272B31',
    highlight: '#6B5200',
  },
  tone: {
    neutral: tone('#CBD0D8', '#272B31'),
    info: tone('#93C5FD', '#142A45'),
    success: tone('#86EFAC', '#13301E'),
    waiting: tone('#FCD34D', '#382C0C'),
    danger: tone('#FCA5A5', '#3D1818'),
    violet: tone('#C4B5FD', '#2A1F4A'),
    teal: tone('#5EEAD4', '#10302E'),
    pink: tone('#F9A8D4', '#3D1729'),
    orange: tone('#FDBA74', '#3B2110'),
    lime: tone('#BEF264', '#232F0E'),
  },
};
