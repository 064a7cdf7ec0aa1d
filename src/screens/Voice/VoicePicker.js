import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Failure } from '../../../core/failures';
import { VOICES, VOICE_LANGUAGES } from '../../../core/voices';
import { MediaView } from '../../services/device/MediaView';
import { claimSound } from '../../services/sound';
import { previewUri } from '../../services/voice/samples';
import { themedStyles, useTheme } from '../../theme';
import {
  ErrorNotice,
  IconBadge,
  Label,
  Row,
  Sheet,
  Touchable,
} from '../../components/common';
import { HeardOption } from './HeardOption';

export function useVoiceWords() {
  const { t } = useTranslation('voice');
  return ({ id, language, gender }) => ({
    name: t(`names.${id}`),
    language: t(`languages.${language}`),
    gender: t(gender),
  });
}

function VoiceRow({ voice, ...option }) {
  const { name, language, gender } = useVoiceWords()(voice);
  const label = `${name}, ${language}, ${gender}`;
  return <HeardOption title={name} detail={gender} label={label} {...option} />;
}

/** The eight voices by language, each with its free sample. */
export function VoiceList({ voice, onSelect }) {
  const { t } = useTranslation('voice');
  const [preview, setPreview] = useState({});
  useEffect(
    () => preview.uri && claimSound(() => setPreview({})),
    [preview.uri],
  );
  const toggle = ({ id }) => {
    try {
      setPreview(preview.id === id ? {} : { id, uri: previewUri(id) });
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
              onHear={() => toggle(one)}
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

/** Shows the chosen voice, and opens the list. `speaker` is whose it is in a dialogue. */
export function VoicePicker({ voice, speaker, onSelect }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { color } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const { name, language, gender } = useVoiceWords()(voice);
  return (
    <>
      <Touchable
        aria-label={t(speaker ? 'voiceOf' : 'voiceIs', {
          speaker,
          name,
          language,
        })}
        style={styles.bar}
        onPress={() => setOpen(true)}
      >
        <IconBadge icon={AudioLines} tone="violet" size={36} />
        <Row wrap style={styles.chosen}>
          <Label kind="heading">{speaker ?? name}</Label>
          <Label color="muted">
            {speaker ? `${name} · ${language}` : `${language} · ${gender}`}
          </Label>
        </Row>
        <ChevronDown size={20} color={color.muted} />
      </Touchable>
      <Sheet
        visible={isOpen}
        title={speaker ?? t('voices')}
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
}));
