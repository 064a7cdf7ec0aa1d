import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Label } from './Label';
import { Touchable } from './Touchable';

const CLOSING_MARKS = /^[，。、？！；：」』）,.?!;:)]+\s*$/;

/** Token indexes, grouped so that no row begins with punctuation. */
function clustersOf(tokens) {
  const clusters = [];
  tokens.forEach(({ text }, index) => {
    if (index > 0 && CLOSING_MARKS.test(text)) {
      clusters[clusters.length - 1].push(index);
    } else {
      clusters.push([index]);
    }
  });
  return clusters;
}

/**
 * Text with a reading above each token: `[{text, reading?, marked?}]`.
 * With `onPressToken(token, index)`, tokens that have a reading are buttons.
 */
export function RubyText({ tokens, onPressToken }) {
  const styles = useStyles();
  const draw = index => {
    const token = tokens[index];
    const style = [styles.token, token.marked && styles.marked];
    const content = (
      <>
        <Label kind="small" color={token.marked ? 'text' : 'muted'}>
          {token.reading || ' '}
        </Label>
        <Label kind="large">{token.text}</Label>
      </>
    );
    return onPressToken && token.reading ? (
      <Touchable
        key={index}
        aria-label={`${token.text} ${token.reading}`}
        style={style}
        onPress={() => onPressToken(token, index)}
      >
        {content}
      </Touchable>
    ) : (
      <View key={index} style={style}>
        {content}
      </View>
    );
  };
  return (
    <View style={styles.lines}>
      {clustersOf(tokens).map(cluster => (
        <View key={cluster[0]} style={styles.cluster}>
          {cluster.map(draw)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ color, space }) => ({
  lines: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  cluster: { flexDirection: 'row', maxWidth: '100%' },
  token: {
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: 6,
  },
  marked: { backgroundColor: color.highlight },
}));
