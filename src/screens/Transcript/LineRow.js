import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Label, Pill, Touchable } from '../../components/common';
import { speakerName } from '../../services/jobs';
import { speakerTone, themedStyles } from '../../theme';
import { formatClock } from '../../utils/format';
import { LineText } from './LineText';

/** `speaker` is given on the first line of a turn only. */
export const LineRow = memo(
  ({ line, speaker, onPlay, onEdit, onRename, ...text }) => {
    const { t } = useTranslation('transcript');
    const styles = useStyles();
    const time = formatClock(line.start);
    return (
      <View style={styles.row}>
        {speaker && (
          <Touchable
            aria-label={t('renameNamed', { name: speakerName(speaker) })}
            style={styles.speaker}
            onPress={() => onRename(speaker)}
          >
            <Pill
              title={speakerName(speaker)}
              tone={speakerTone(speaker.number)}
            />
          </Touchable>
        )}
        <View style={[styles.line, text.spoken && styles.playing]}>
          <Touchable
            accessibilityHint={t('playHint')}
            style={styles.words}
            onPress={() => onPlay(line)}
            onLongPress={() => onEdit(line)}
          >
            <Label kind="small" color="muted" style={styles.time}>
              {time}
            </Label>
            <View style={styles.text}>
              <LineText text={line.text} {...text} />
            </View>
          </Touchable>
          <IconButton
            icon={Pencil}
            iconSize={16}
            color="muted"
            label={t('editAt', { time })}
            onPress={() => onEdit(line)}
          />
        </View>
      </View>
    );
  },
);

const useStyles = themedStyles(({ color, radius, space }) => ({
  row: { paddingLeft: space.md, paddingRight: space.xs },
  speaker: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'flex-end',
    paddingHorizontal: space.sm,
    paddingBottom: 2,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.control,
  },
  playing: { backgroundColor: color.quiet },
  words: {
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
  },
  time: { minWidth: 36, marginTop: 5, fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
}));
