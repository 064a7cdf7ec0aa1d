import { Text } from 'react-native';
import { themedStyles } from '../../theme';
import { Label } from './Label';

/** `runs` are plain and marked in turn, as `split` gives them for a pattern with one group. */
export function MarkedText({ runs, ...rest }) {
  const styles = useStyles();
  return (
    <Label {...rest}>
      {runs.map((run, at) =>
        at % 2 ? (
          <Text key={at} testID="marked" style={styles.marked}>
            {run}
          </Text>
        ) : (
          run
        ),
      )}
    </Label>
  );
}

const useStyles = themedStyles(({ color }) => ({
  marked: { backgroundColor: color.highlight },
}));
