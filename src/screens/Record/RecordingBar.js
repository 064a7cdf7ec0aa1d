import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Label, Touchable } from '../../components/common';
import { useRecorder } from '../../stores/recorder';
import { themedStyles, useTheme } from '../../theme';
import { formatClock } from '../../utils/format';

/** Keeps a recording in sight on other screens, and leads back to it. */
export function RecordingBar() {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { color } = useTheme();
  const navigation = useNavigation();
  const state = useRecorder(({ phase, trouble }) =>
    phase === 'recording' ? (trouble ?? phase) : null,
  );
  const seconds = useRecorder(recorder => recorder.seconds);
  if (!state) {
    return null;
  }
  return (
    <Touchable
      style={styles.bar}
      onPress={() =>
        navigation.navigate('Home', { screen: 'Record', pop: true })
      }
    >
      <Mic size={18} color={color.onRecording} />
      <Label kind="strong" color="onRecording" style={styles.words}>
        {t(`state.${state}`)} · {formatClock(seconds)}
      </Label>
      <Label kind="small" color="onRecording">
        {t('tapToOpen')}
      </Label>
    </Touchable>
  );
}

const useStyles = themedStyles(({ color, space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    backgroundColor: color.recording,
  },
  words: { flex: 1 },
}));
