import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { speakerTone } from '../../../theme';
import { dark } from '../../../theme/palettes';

const BARS = 48;

/** For each bar, the speaker who talks most in it, and the share of it that is talk. */
function barsOf(lines, roots, durationSec) {
  const width = durationSec / BARS;
  const bars = Array.from({ length: BARS }, () => new Map());
  for (const { start, end, speakerId } of lines) {
    const speaker = roots.get(speakerId);
    for (
      let at = Math.floor(start / width);
      at < BARS && at * width < end;
      at++
    ) {
      const seconds =
        Math.min(end, (at + 1) * width) - Math.max(start, at * width);
      bars[at].set(speaker, (bars[at].get(speaker) ?? 0) + seconds);
    }
  }
  return bars.map(bar => {
    const [[speaker] = []] = [...bar].sort((a, b) => b[1] - a[1]);
    return {
      speaker,
      share: Math.min(1, [...bar.values()].reduce((a, b) => a + b, 0) / width),
    };
  });
}

/** Who talks when, behind the scrubber. The player is dark in both themes. */
export const TalkStrip = memo(({ lines, roots, durationSec, height }) => {
  const paths = new Map();
  barsOf(lines, roots, durationSec).forEach(({ speaker, share }, at) => {
    const ink = speaker
      ? dark.tone[speakerTone(speaker.number)].text
      : dark.color.outline;
    const tall = 3 + share * (height - 3);
    paths.set(
      ink,
      `${paths.get(ink) ?? ''}M${at + 0.5} ${(height - tall) / 2}v${tall}`,
    );
  });
  return (
    <View style={styles.strip}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${BARS} ${height}`}
        preserveAspectRatio="none"
      >
        {[...paths].map(([ink, d]) => (
          <Path key={ink} d={d} stroke={ink} strokeWidth={0.62} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    top: 0,
    right: 10,
    bottom: 0,
    left: 10,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
