import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, Touchable } from '../../components/common';
import { themedStyles } from '../../theme';
import { formatClock } from '../../utils/format';
import { outlineOf } from '../../utils/outline';

function Moment({ startSec, onPress }) {
  const { t } = useTranslation('summary');
  const styles = useStyles();
  const time = formatClock(startSec);
  return (
    <Touchable
      role="link"
      aria-label={t('hearAt', { time })}
      style={styles.moment}
      onPress={() => onPress(startSec)}
    >
      <Label kind="tag" color="info">
        {time}
      </Label>
    </Touchable>
  );
}

export function SummaryText({ text, moments = [], onMoment }) {
  const styles = useStyles();
  const timesOf = row => [
    ...new Set(
      moments
        .filter(point => row.text.includes(point.text))
        .map(point => point.startSec),
    ),
  ];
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
              <View>
                {timesOf(row).map(startSec => (
                  <Moment
                    key={startSec}
                    startSec={startSec}
                    onPress={onMoment}
                  />
                ))}
              </View>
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
  moment: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'flex-end',
    paddingTop: space.xs,
  },
}));
