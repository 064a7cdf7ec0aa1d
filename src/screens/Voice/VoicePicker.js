import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Failure } from '../../../core/failures';
import { VOICES, VOICE_LANGUAGES } from '../../../core/voices';
import { MediaView } from '../../services/device/MediaView';
import { startPreview } from '../../services/voice/previews';
import { themedStyles, useTheme } from '../../theme';
import {
  ErrorNotice,
  IconBadge,
  IconButton,
  Label,
  Row,
  Sheet,
  Touchable,
} from '../../components/common';

export function useVoiceWords() {
  const { t } = useTranslation('voice');
  return ({ id, language, gender }) => ({
    name: t(`names.${id}`),
    language: t(`languages.${language}`),
    gender: t(gender),
  });
}

function VoiceRow({ voice, selected, sounding, onSelect, onPreview }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { color } = useTheme();
  const { name, language, gender } = useVoiceWords()(voice);
  const Mark = selected ? CircleCheck : Circle;
  return (
    <Row>
      <Touchable
        role="radio"
        aria-checked={selected}
        aria-label={`${name}, ${language}, ${gender}`}
        style={styles.option}
        onPress={onSelect}
      >
        <Mark size={22} color={selected ? color.text : color.outline} />
        <Label kind="strong">{name}</Label>
        <Label color="muted">{gender}</Label>
      </Touchable>
      <IconButton
        icon={sounding ? Square : Volume2}
        filled={sounding}
        iconSize={20}
        label={t(sounding ? 'stopPreview' : 'preview', { name })}
        onPress={onPreview}
      />
    </Row>
  );
}

/** The eight voices by language, each with its free sample. */
export function VoiceList({ voice, onSelect }) {
  const { t } = useTranslation('voice');
  const [preview, setPreview] = useState({});
  const toggle = ({ id }) => {
    try {
      setPreview(preview.id === id ? {} : { id, uri: startPreview(id) });
    } catch (error) {
      setPreview({ error });
    }
  };
  return (
    <>
      <Label kind="small" color="muted">
        {t('previewsAreFree')}
      </Label>
      <ErrorNotice error={preview.error} />
      {VOICE_LANGUAGES.map(language => (
        <View
          key={language}
          role="radiogroup"
          aria-label={t(`languages.${language}`)}
        >
          <Label kind="overline" color="muted">
            {t(`languages.${language}`)}
          </Label>
          {VOICES.filter(one => one.language === language).map(one => (
            <VoiceRow
              key={one.id}
              voice={one}
              selected={one.id === voice.id}
              sounding={one.id === preview.id}
              onSelect={() => onSelect(one.id)}
              onPreview={() => toggle(one)}
            />
          ))}
        </View>
      ))}
      {preview.uri ? (
        <MediaView
          uri={preview.uri}
          onEnd={() => setPreview({})}
          onError={() => setPreview({ error: new Failure('preview_failed') })}
        />
      ) : null}
    </>
  );
}

/** Shows the chosen voice, and opens the list. */
export function VoicePicker({ voice, onSelect }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { color } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const { name, language, gender } = useVoiceWords()(voice);
  return (
    <>
      <Touchable
        aria-label={t('voiceIs', { name, language })}
        style={styles.bar}
        onPress={() => setOpen(true)}
      >
        <IconBadge icon={AudioLines} tone="violet" size={36} />
        <Row wrap style={styles.chosen}>
          <Label kind="heading">{name}</Label>
          <Label color="muted">
            {language} · {gender}
          </Label>
        </Row>
        <ChevronDown size={20} color={color.muted} />
      </Touchable>
      <Sheet
        visible={isOpen}
        title={t('voices')}
        onClose={() => setOpen(false)}
      >
        <VoiceList
          voice={voice}
          onSelect={id => {
            setOpen(false);
            onSelect(id);
          }}
        />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.lg,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  chosen: { flex: 1, rowGap: 0, columnGap: space.md },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
}));
