import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findVoice, VOICES } from '../../../core/voices';
import {
  Button,
  Chip,
  ErrorNotice,
  Label,
  Row,
  Sheet,
} from '../../components/common';
import { chooseReading } from '../../hooks/useSpeech';
import { subjectOf } from '../../services/voice/readings';
import { playSample } from '../../services/voice/samples';
import { HeardOption } from './HeardOption';

/** `[{title, detail, selected, decision, sample}]` */
function optionsOf(token, t) {
  const { figure, text, options, alternatives } = token;
  if (figure) {
    return figure.options.map(({ as, spoken }) => ({
      title: t(`figureKinds.${as}`),
      detail: spoken,
      selected: as === figure.as,
      decision: { as },
      sample: { figure: figure.text, as },
    }));
  }
  return (options ?? alternatives.map(reading => ({ reading }))).map(
    ({ reading, example }) => ({
      title: reading,
      detail: example && t('asIn', { word: example.word }),
      selected: reading === token.reading,
      decision: { reading },
      sample: { character: text, reading },
    }),
  );
}

/** `hear(name, sample)` plays one, or stops it if it is the one `sounding`. */
function useSamples(voiceId) {
  const [state, setState] = useState({});
  const lifetime = useRef(null);
  useEffect(() => () => lifetime.current?.abort(), []);
  async function hear(name, sample) {
    lifetime.current?.abort();
    if (state.sounding === name) {
      return;
    }
    const own = (lifetime.current = new AbortController());
    setState({ sounding: name });
    const error = await playSample({ voiceId, ...sample }, own).catch(
      failure => failure,
    );
    if (lifetime.current === own) {
      setState({ error });
    }
  }
  return { ...state, hear };
}

/** The other ways to read a character or a figure, here or wherever it is written. */
export function ChoiceSheet({ token, voiceId, onClose }) {
  const { t } = useTranslation('voice');
  const { figure, text, word, language } = token;
  const isInWord = !figure && word !== text;
  const [onlyHere, setOnlyHere] = useState(!isInWord);
  const voice = [findVoice(voiceId), ...VOICES].find(
    one => one.language === language,
  );
  const { sounding, error, hear } = useSamples(voice.id);
  const options = optionsOf(token, t);
  const names = { text: figure?.text ?? text, word };
  const isChosen = figure ? figure.chosen : token.chosen;
  function choose(choice) {
    onClose();
    chooseReading(token, choice);
  }
  return (
    <Sheet
      title={t(isInWord ? 'readingIn' : 'readingOf', names)}
      onClose={onClose}
    >
      {options.length > 1 ? (
        <Row wrap role="radiogroup" aria-label={t('scope')}>
          <Chip
            title={t('onlyHere')}
            selected={onlyHere}
            onPress={() => setOnlyHere(true)}
          />
          <Chip
            title={t(isInWord ? 'inWord' : figure ? 'always' : 'alone', names)}
            selected={!onlyHere}
            onPress={() => setOnlyHere(false)}
          />
        </Row>
      ) : (
        <Label color="muted">{t('oneReading')}</Label>
      )}
      <ErrorNotice error={error} />
      <View role="radiogroup" aria-label={t('howRead')}>
        {options.map(({ title, detail, selected, decision, sample }) => (
          <HeardOption
            key={title}
            title={title}
            detail={detail}
            selected={selected}
            sounding={sounding === title}
            onHear={() => hear(title, sample)}
            onSelect={() =>
              selected && !isChosen
                ? onClose()
                : choose({ ...subjectOf(token, onlyHere), ...decision })
            }
          />
        ))}
      </View>
      {isChosen ? (
        <Button
          kind="quiet"
          title={t('usualReading')}
          onPress={() => choose()}
        />
      ) : null}
    </Sheet>
  );
}
