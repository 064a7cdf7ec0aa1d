import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Label } from './Label';
import { Touchable } from './Touchable';

/**
 * Text with a reading above each token: `[{text, reading?, marked?}]`.
 * With `onPressToken(token, index)`, tokens that have a reading are buttons.
 */
export function RubyText({ tokens, onPressToken }) {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      {tokens.map((token, index) => {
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
      })}
    </View>
  );
}

const useStyles = themedStyles(({ color, space }) => ({
  lines: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  token: {
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: 6,
  },
  marked: { backgroundColor: color.highlight },
}));
