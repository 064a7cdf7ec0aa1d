import Merge from 'lucide-react-native/icons/merge';
import Quote from 'lucide-react-native/icons/quote';
import Scissors from 'lucide-react-native/icons/scissors';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { Label, Row, Touchable } from '../../../components/common';
import { useDesk, useEditor } from '../../../hooks/useDesk';
import { deleteLines, forgetWritten } from '../../../services/transcript/edits';
import { copyQuote } from '../../../services/transcript/quotes';
import { toast } from '../../../stores/dialogs';
import { themedStyles, useTheme } from '../../../theme';
import { formatClock } from '../../../utils/format';
import { Tool } from './Tool';

const MOST_CHARACTERS = 2000;

function Tools({ speaker }) {
  const { t } = useTranslation('transcript');
  const { jobId, editor, openSheet, offerUndo } = useDesk();
  const canSplit = useEditor(
    ({ selection, draft }) =>
      selection?.from > 0 && selection.from < draft.length,
  );
  const canJoin = useEditor(({ line }) =>
    Boolean(line && (editor.neighbour(1) ?? editor.neighbour(-1))),
  );
  const withLine = act => () => editor.withLine(act);
  const quote = async ({ id }) => {
    await copyQuote(jobId, [id]);
    toast(t('copied'));
  };
  const remove = async ({ id }) => {
    await deleteLines(jobId, [id]);
    offerUndo(t('removed', { count: 1 }));
  };
  return (
    <View style={useStyles().tools}>
      <Tool
        icon={UserRound}
        title={t('saidBy')}
        onPress={withLine(({ id }) =>
          openSheet('saidBy', { ids: [id], speaker }),
        )}
      />
      <Tool
        icon={Scissors}
        title={t('split')}
        disabled={!canSplit}
        onPress={() => editor.split()}
      />
      <Tool
        icon={Merge}
        title={t('join')}
        disabled={!canJoin}
        onPress={() => editor.join()}
      />
      <Tool
        icon={Timer}
        title={t('times')}
        onPress={withLine(({ id }) => openSheet('times', { id }))}
      />
      <Tool icon={Quote} title={t('quote')} onPress={withLine(quote)} />
      <Tool icon={Trash} title={t('remove')} onPress={withLine(remove)} />
    </View>
  );
}

/** Takes a line's place in the list while it is being edited. */
export function LineEditor({ speaker }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { tone } = useTheme();
  const { editor, reveal, view } = useDesk();
  const input = useRef(null);
  const { line, written, draft, wanted } = useEditor(state => state);
  useEffect(() => {
    if (wanted && !view.getState().sheet) {
      const { current } = input;
      const { from, to } = editor.store.getState().selection;
      current.focus({ preventScroll: true });
      (current.setSelection ?? current.setSelectionRange).call(
        current,
        from,
        to,
      );
    }
  }, [wanted, editor, view]);
  if (!line) {
    return null;
  }
  return (
    <View style={styles.card} onLayout={() => reveal(line.id)}>
      <TextInput
        ref={input}
        multiline
        scrollEnabled={false}
        autoCorrect={false}
        autoCapitalize="none"
        submitBehavior="submit"
        enterKeyHint="next"
        aria-label={t('editAt', { time: formatClock(line.start) })}
        maxLength={MOST_CHARACTERS}
        selectionColor={tone.info.text}
        style={styles.input}
        value={draft}
        // A browser does not report the caret when an input method commits a word.
        onChangeText={text => editor.type(text, input.current.selectionEnd)}
        onSelectionChange={({ nativeEvent: { selection } }) =>
          editor.select({ from: selection.start, to: selection.end })
        }
        onSubmitEditing={() => editor.submit()}
        onKeyPress={({ nativeEvent }) =>
          nativeEvent.key === 'Escape' &&
          !nativeEvent.isComposing &&
          editor.close()
        }
      />
      {written && (
        <Row style={styles.spoken}>
          <Label kind="small" color="muted" style={styles.fill}>
            {t('asSpoken', { text: line.text })}
          </Label>
          {line.written !== null && (
            <Touchable
              style={styles.again}
              onPress={() => editor.withLine(forgetWritten)}
            >
              <Label kind="tag" color="info">
                {t('convertAgain')}
              </Label>
            </Touchable>
          )}
        </Row>
      )}
      <Tools speaker={speaker} />
    </View>
  );
}

const useStyles = themedStyles(({ color, radius, space, type }) => ({
  card: {
    marginVertical: 2,
    borderWidth: 1.5,
    borderColor: color.text,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  input: {
    ...type.reading,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.sm,
    color: color.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
    // A phone's input grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  spoken: { paddingHorizontal: space.md, paddingBottom: space.xs },
  fill: { flex: 1 },
  again: { justifyContent: 'center' },
  tools: { flexDirection: 'row', borderTopWidth: 1, borderColor: color.border },
}));
