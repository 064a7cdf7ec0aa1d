import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  MAX_SPEECH_CHARACTERS,
  cleanSpeechText,
  countCharacters,
} from '../../../core/speechText';
import {
  Button,
  IconButton,
  Label,
  Notice,
  Touchable,
} from '../../components/common';
import { usePreference } from '../../hooks/usePreference';
import { pasteText } from '../../services/device/clipboard';
import { inBackground } from '../../services/runner';
import { clearDraft } from '../../services/voice/draft';
import { themedStyles, useTheme } from '../../theme';
import { Speaking } from './Speaking';
import { TextPanel } from './TextPanel';

function Draft({ draft, setDraft, count, isTooLong }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { color } = useTheme();
  const caret = useRef(Infinity);
  function insert(words) {
    const at = caret.current;
    caret.current += words.length;
    setDraft(draft.slice(0, at) + words + draft.slice(at));
  }
  const toolbar = (
    <>
      <IconButton
        icon={ClipboardPaste}
        label={t('paste')}
        color="muted"
        iconSize={20}
        onPress={() => inBackground(async () => insert(await pasteText()))}
      />
      <IconButton
        icon={X}
        label={t('clear')}
        color="muted"
        iconSize={20}
        disabled={!draft}
        onPress={() => inBackground(clearDraft)}
      />
      <Touchable
        aria-label={t('addPause')}
        style={styles.pause}
        onPress={() => insert(t('pauseMark'))}
      >
        <Timer size={20} strokeWidth={1.8} color={color.muted} />
        <Label kind="small" color="muted">
          {t('pauseButton')}
        </Label>
      </Touchable>
      <Label
        kind="small"
        color={isTooLong ? 'danger' : 'muted'}
        testID="count"
        style={styles.count}
      >
        {count}
      </Label>
    </>
  );
  return (
    <TextPanel invalid={isTooLong} toolbar={toolbar}>
      <TextInput
        multiline
        aria-label={t('textLabel')}
        placeholder={t('placeholder')}
        placeholderTextColor={color.muted}
        value={draft}
        onChangeText={setDraft}
        onSelectionChange={({ nativeEvent }) =>
          (caret.current = nativeEvent.selection.end)
        }
        style={styles.input}
      />
    </TextPanel>
  );
}

export function VoiceScreen({ navigation }) {
  const { t } = useTranslation('voice');
  const [draft, setDraft] = usePreference('voiceDraft');
  const text = cleanSpeechText(draft);
  const length = countCharacters(text);
  const excess = length - MAX_SPEECH_CHARACTERS;
  const texts = useMemo(
    () => (text && excess <= 0 ? [text] : []),
    [text, excess],
  );
  const count = price =>
    [
      t('countOf', { length, most: MAX_SPEECH_CHARACTERS }),
      ...texts.map(() =>
        price ? t('credits', { count: price }) : t('paidFor'),
      ),
    ]
      // On a small phone the line breaks between the two, and inside neither.
      .map(words => words.replace(/ /g, '\u00a0'))
      .join(' · ');

  return (
    <Speaking title={t('tabs.Voice')} playerKey="draft" texts={texts}>
      {({ price }) => (
        <>
          <Draft
            draft={draft}
            setDraft={setDraft}
            count={count(price)}
            isTooLong={excess > 0}
          />
          {excess > 0 && (
            <Notice tone="danger" message={t('tooLong', { count: excess })}>
              <Button
                title={t('readInParts')}
                onPress={() => navigation.navigate('ReadAloud', { text })}
              />
            </Notice>
          )}
        </>
      )}
    </Speaking>
  );
}

const useStyles = themedStyles(({ color, radius, space, type }) => ({
  input: {
    ...type.large,
    flex: 1,
    padding: space.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    color: color.text,
    textAlignVertical: 'top',
  },
  pause: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  count: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
