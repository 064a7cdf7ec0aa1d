import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  MAX_SPEECH_CHARACTERS,
  cleanSpeechText,
  countCharacters,
} from '../../../core/speechText';
import { Button, IconButton, Label, Notice } from '../../components/common';
import { Speaking } from './Speaking';
import { TextPanel } from './TextPanel';
import { usePreference } from '../../hooks/usePreference';
import { pasteText } from '../../services/device/clipboard';
import { inBackground } from '../../services/resume';
import { DRAFT } from '../../services/voice/draft';
import { toast } from '../../stores/dialogs';
import { themedStyles, useTheme } from '../../theme';

export function VoiceScreen({ navigation }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { color } = useTheme();
  const [draft, setDraft] = usePreference(DRAFT);
  const text = cleanSpeechText(draft);
  const length = countCharacters(text);
  const excess = length - MAX_SPEECH_CHARACTERS;
  const texts = useMemo(
    () => (text && excess <= 0 ? [text] : []),
    [text, excess],
  );

  const paste = async () => setDraft(draft + (await pasteText()));
  const clear = async () => {
    setDraft('');
    if (await toast(t('cleared'), { actionLabel: t('undo') })) {
      setDraft(draft);
    }
  };
  const cost = price =>
    texts.length === 0
      ? ''
      : ` · ${price ? t('credits', { count: price }) : t('paidFor')}`;

  return (
    <Speaking title={t('tabs.Voice')} texts={texts}>
      {({ spoken, price }) => (
        <>
          <TextPanel
            invalid={excess > 0}
            toolbar={
              <>
                <IconButton
                  icon={ClipboardPaste}
                  label={t('paste')}
                  color="muted"
                  iconSize={20}
                  disabled={Boolean(spoken)}
                  onPress={() => inBackground(paste)}
                />
                <IconButton
                  icon={X}
                  label={t('clear')}
                  color="muted"
                  iconSize={20}
                  disabled={!draft || Boolean(spoken)}
                  onPress={clear}
                />
                <Label
                  kind="small"
                  color={excess > 0 ? 'danger' : 'muted'}
                  testID="count"
                  style={styles.count}
                >
                  {t('countOf', { length, most: MAX_SPEECH_CHARACTERS })}
                  {cost(price)}
                </Label>
              </>
            }
          >
            {spoken || (
              <TextInput
                multiline
                aria-label={t('textLabel')}
                placeholder={t('placeholder')}
                placeholderTextColor={color.muted}
                value={draft}
                onChangeText={setDraft}
                style={styles.input}
              />
            )}
          </TextPanel>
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
  count: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
