import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { textOf, timeWords } from '../../../core/captions/words';
import {
  fitWords,
  lineLimits,
  retimeWord,
  saveLine,
  wordLimits,
} from '../../../core/studio/captionEdits';
import { newId } from '../../services/device/ids';
import { edit, useProject, useSelectedLayer } from '../../stores/editor';
import {
  Button,
  Chip,
  Field,
  Label,
  Row,
  Sheet,
} from '../../components/common';
import { TimeField } from './TimeField';

const ENDS = ['start', 'end'];
const LONGEST_TEXT = 200;

/** Edits a line and its words. Closing saves, as one step of undo. */
export function LineSheet({ line, shift, onClose }) {
  const { t } = useTranslation('studio');
  const project = useProject();
  const layer = useSelectedLayer();
  // `draft.words` are the last timed ones; the typed text is timed against them.
  const [draft, setDraft] = useState(line);
  const [picked, setPicked] = useState(null);
  const change = changes => setDraft({ ...draft, ...changes });
  const words = fitWords({
    ...draft,
    words: timeWords(draft.text, draft, fitWords(draft)),
  });
  const word = picked && words[picked.index];

  const store = kept =>
    edit(current =>
      saveLine(current, layer.id, { ...draft, words: kept }, newId),
    );

  function finish() {
    if (line.id ? draft !== line : words.length > 0) {
      store(words);
    }
    onClose();
  }

  function remove() {
    store([]);
    onClose();
  }

  const pick = index =>
    setPicked({
      index,
      text: words[index].w.trimStart(),
      before: textOf(words.slice(0, index)) + /^\s*/.exec(words[index].w)[0],
      after: textOf(words.slice(index + 1)),
    });

  const timeFields = (prefix, span, limits, onChange, key) => (
    <Row wrap key={key}>
      {ENDS.map(end => (
        <TimeField
          key={end}
          label={t(`${prefix}.${end}`)}
          value={span[end]}
          limits={limits[end]}
          shift={shift}
          onChange={seconds => onChange({ [end]: seconds })}
        />
      ))}
    </Row>
  );

  return (
    <Sheet
      title={t(line.id ? 'editLine' : 'addLine')}
      onClose={finish}
      footer={<Button title={t('done')} onPress={finish} />}
    >
      <Field
        label={t('line.text')}
        hint={t('line.hint')}
        value={draft.text}
        multiline
        maxLength={LONGEST_TEXT}
        autoFocus={!line.id}
        onChangeText={text => {
          setPicked(null);
          change({ text });
        }}
      />
      {timeFields(
        'line',
        draft,
        lineLimits(project, layer, line, draft),
        change,
      )}
      {words.length > 0 && (
        <Label kind="tag" color="muted">
          {t('pickWord')}
        </Label>
      )}
      <Row wrap role="radiogroup" aria-label={t('pickWord')}>
        {words.map(({ w }, index) => (
          <Chip
            key={index}
            title={w.trim()}
            selected={index === picked?.index}
            onPress={() => pick(index)}
          />
        ))}
      </Row>
      {picked && (
        <Field
          label={t('word.text')}
          value={picked.text}
          maxLength={LONGEST_TEXT}
          onChangeText={text => {
            setPicked({ ...picked, text });
            change({ text: picked.before + text + picked.after });
          }}
        />
      )}
      {word &&
        timeFields(
          'word',
          word,
          wordLimits({ ...draft, words }, picked.index),
          times => change({ words: retimeWord(words, picked.index, times) }),
          picked.index,
        )}
      {line.id && (
        <Button title={t('deleteLine')} kind="quiet" onPress={remove} />
      )}
    </Sheet>
  );
}
