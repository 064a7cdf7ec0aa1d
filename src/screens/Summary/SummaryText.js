import { View } from 'react-native';
import { Label } from '../../components/common';
import { themedStyles } from '../../theme';
import { outlineOf } from '../../utils/outline';

export function SummaryText({ text }) {
  const styles = useStyles();
  return (
    <View testID="summary" style={styles.blocks}>
      {outlineOf(text).map((rows, block) => (
        <View key={block} style={styles.rows}>
          {rows.map((row, at) => (
            <View key={at} style={styles.row}>
              {row.marker && (
                <Label kind="reading" color="muted">
                  {row.marker}
                </Label>
              )}
              <Label
                selectable
                kind={row.isHeading ? 'title' : 'reading'}
                role={row.isHeading ? 'heading' : undefined}
                style={styles.words}
              >
                {row.text}
              </Label>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  blocks: { gap: space.lg },
  rows: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
}));
