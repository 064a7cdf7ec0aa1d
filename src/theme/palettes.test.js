import { dark, light } from './palettes';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map(part => {
    const level = parseInt(part, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...colors) {
  const [lighter, darker] = colors.map(luminance).sort((a, b) => b - a);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries({ light, dark }))(
  '%s text has a contrast of 4.5',
  (_, { color, tone }) => {
    const grounds = [color.ground, color.surface, color.quiet];
    const pairs = [
      ...[color.text, color.muted].flatMap(ink =>
        grounds.map(ground => [ink, ground]),
      ),
      ...Object.values(tone).flatMap(({ text, tint }) =>
        [tint, ...grounds].map(ground => [text, ground]),
      ),
      [color.text, color.highlight],
      [color.onPrimary, color.primary],
      [color.onHeroMuted, color.hero],
      [color.onRecording, color.recording],
    ];
    expect(pairs.filter(pair => contrast(...pair) < 4.5)).toEqual([]);
  },
);
