import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { textOf, timeWords } from '../../../core/captions/words';
import { retimeWord, saveLine } from '../../../core/studio/captionEdits';
import { checkLine, checkWord, draftOf } from '../../../core/studio/drafts';
import { fitWords } from '../../../core/studio/timeline';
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
import { TimeFields, mayDiscard } from './TimeFields';

const ENDS = ['start', 'end'];
const LONGEST_TEXT = 200;

/** Edits a stored `line`, which the video shows as `placed`. Closing saves, as one step of undo. */
export function LineSheet({ line, placed, onClose }) {
  const { t } = useTranslation('studio');
  const project = useProject();
  const layer = useSelectedLayer();
  // `draft.words` are the last timed ones; the typed text is timed against them.
  const [draft, setDraft] = useState(line);
  const [times, setTimes] = useState(null);
  const [picked, setPicked] = useState(null);
  const [wasRefused, setRefused] = useState(false);

  const shownTimes = times ?? draftOf(placed, ENDS);
  const { span, problems } = checkLine(
    project,
    layer,
    { line, placed },
    shownTimes,
  );
  const timed = { ...draft, ...span };
  const fitted = fitWords({
    ...timed,
    words: timeWords(timed.text, timed, fitWords(timed)),
  });
  const word = picked && fitted[picked.index];
  const { shift } = placed;
  const wordTimes =
    word &&
    (picked.times ??
      draftOf({ start: word.start + shift, end: word.end + shift }, ENDS));
  const retimed =
    word &&
    checkWord({ ...timed, words: fitted }, picked.index, shift, wordTimes);
  const words = retimed?.times
    ? retimeWord(fitted, picked.index, retimed.times)
    : fitted;

  const store = kept =>
    edit(current =>
      saveLine(current, layer.id, { ...timed, words: kept }, newId),
    );

  function save() {
    if (problems || retimed?.problems) {
      setRefused(true);
      return false;
    }
    if (line.id ? draft !== line || times || picked?.times : words.length > 0) {
      store(words);
    }
    return true;
  }

  function remove() {
    store([]);
    onClose();
  }

  /** Keeps the times typed for the word that was picked, unless they are refused. */
  function leaveWord(next, changes) {
    if (retimed?.problems && !changes) {
      setRefused(true);
      return;
    }
    if (picked?.times || changes) {
      setDraft({ ...draft, ...(picked?.times && { words }), ...changes });
    }
    setPicked(next);
  }

  const pick = index =>
    leaveWord({
      index,
      text: words[index].w.trimStart(),
      before: textOf(words.slice(0, index)) + /^\s*/.exec(words[index].w)[0],
      after: textOf(words.slice(index + 1)),
    });

  return (
    <Sheet
      title={t(line.id ? 'editLine' : 'addLine')}
      onClose={async () => (save() || (await mayDiscard())) && onClose()}
      footer={<Button title={t('done')} onPress={() => save() && onClose()} />}
    >
      <Field
        label={t('line.text')}
        hint={t('line.hint')}
        value={draft.text}
        multiline
        maxLength={LONGEST_TEXT}
        autoFocus={!line.id}
        onChangeText={text => leaveWord(null, { text })}
      />
      <TimeFields
        labels="line"
        draft={shownTimes}
        problems={wasRefused && problems}
        onChange={setTimes}
      />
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
            setDraft({ ...draft, text: picked.before + text + picked.after });
          }}
        />
      )}
      {word && (
        <TimeFields
          labels="word"
          draft={wordTimes}
          problems={wasRefused && retimed.problems}
          onChange={next => setPicked({ ...picked, times: next })}
        />
      )}
      {line.id && (
        <Button title={t('deleteLine')} kind="quiet" onPress={remove} />
      )}
    </Sheet>
  );
}
