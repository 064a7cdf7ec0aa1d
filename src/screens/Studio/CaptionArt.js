import { G, Rect, TSpan, Text } from 'react-native-svg';
import { textOf } from '../../../core/captions/words';
import {
  BOX_OPACITY,
  animationAt,
  layOutLine,
} from '../../../core/studio/layout';
import { fontFamilyOf } from '../../services/device/captionFonts';

/** SVG for one line at `time`, centred on 0,0 and sized for `frame`. */
export function CaptionArt({ frame, look, line, time }) {
  const { em, font, color, backing, spoken, outline, rows } = layOutLine(
    frame,
    look,
    line,
  );
  const { opacity, size } = animationAt(look.animation, line, time);
  const type = {
    y: (em * (font.ascent - font.descent)) / 2,
    fontSize: em,
    fontFamily: fontFamilyOf(font),
    textAnchor: 'middle',
  };
  return rows.map(({ words, y, box }) => {
    const said = spoken ? words.filter(word => word.start <= time) : [];
    return (
      <G
        key={y}
        opacity={opacity}
        transform={`translate(0 ${y}) scale(${size})`}
      >
        {box ? (
          <Rect
            x={-box.width / 2}
            y={-box.height / 2}
            {...box}
            fill={backing}
            fillOpacity={BOX_OPACITY}
          />
        ) : (
          <Text
            {...type}
            fill={backing}
            stroke={backing}
            strokeWidth={2 * outline}
            strokeLinejoin="round"
          >
            {textOf(words)}
          </Text>
        )}
        <Text {...type} fill={color}>
          {said.length > 0 && <TSpan fill={spoken}>{textOf(said)}</TSpan>}
          <TSpan>{textOf(words.slice(said.length))}</TSpan>
        </Text>
      </G>
    );
  });
}
