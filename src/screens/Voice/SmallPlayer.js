import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton, Label, Row, Touchable } from '../../components/common';
import { useHeardTitle, useScreenInFront } from '../../hooks/useSpeechPlayer';
import { stop, usePlayer } from '../../services/voice/playback';
import { totalSeconds } from '../../services/voice/timeline';
import { themedStyles } from '../../theme';
import { formatClock } from '../../utils/format';
import { PauseButton, useWaitingWords } from './Transport';

function Bar({ origin }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const navigation = useNavigation();
  const title = useHeardTitle();
  const waiting = useWaitingWords();
  const times = usePlayer(({ parts, position, speed }) =>
    [position, totalSeconds(parts ?? [])]
      .map(seconds => formatClock(seconds / speed))
      .join(' / '),
  );
  return (
    <Row testID="small-player" style={styles.bar}>
      <PauseButton />
      <Touchable
        aria-label={t('openPlayer', { title })}
        style={styles.words}
        onPress={() =>
          navigation.navigate(origin.tab, { ...origin.route, pop: true })
        }
      >
        <Label kind="strong" numberOfLines={1}>
          {title}
        </Label>
        <Label kind="small" color="muted" numberOfLines={1}>
          {waiting ?? times}
        </Label>
      </Touchable>
      <IconButton icon={X} label={t('stop')} onPress={() => stop()} />
    </Row>
  );
}

/** Keeps speech in sight on every screen but the one that is playing it. */
export function SmallPlayer() {
  const origin = usePlayer(state => state.status !== 'idle' && state.origin);
  const inFront = useScreenInFront(({ key }) => key);
  return origin && origin.key !== inFront ? <Bar origin={origin} /> : null;
}

const useStyles = themedStyles(({ color, space }) => ({
  bar: {
    gap: space.md,
    paddingVertical: space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    borderTopWidth: 1,
    borderColor: color.border,
    backgroundColor: color.surface,
  },
  words: { flex: 1, justifyContent: 'center' },
}));
