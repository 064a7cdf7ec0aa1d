import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { wordAround } from '../../../../core/corrections';
import { Label, Pill, Touchable } from '../../../components/common';
import { useDesk, useEditor, useView } from '../../../hooks/useDesk';
import { MARGIN_SEC } from '../../../services/transcript/player';
import { speakerName } from '../../../services/transcript/reading';
import { textIn } from '../../../services/transcript/wording';
import { useDrafts } from '../../../stores/drafts';
import { speakerTone, themedStyles, useTheme } from '../../../theme';
import { formatClock } from '../../../utils/format';
import { LineEditor } from '../editing/LineEditor';
import { LineText } from './LineText';

function Time({ start, isCurrent = false }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { player } = useDesk();
  const time = formatClock(start);
  return (
    <Touchable
      aria-label={t('playFrom', { time })}
      style={styles.gutter}
      onPress={() => player.play(start - MARGIN_SEC)}
    >
      <Label
        kind="small"
        color={isCurrent ? 'text' : 'muted'}
        style={[styles.time, isCurrent && styles.now]}
      >
        {time}
      </Label>
    </Touchable>
  );
}

function Speaker({ speaker, found }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { openSheet } = useDesk();
  const name = speakerName(speaker);
  return (
    <Touchable
      aria-label={t('renameNamed', { name })}
      style={styles.speaker}
      onPress={() => openSheet('speaker', { speaker })}
    >
      <Pill
        title={name}
        tone={speakerTone(speaker.number)}
        style={found && styles[found]}
      />
    </Touchable>
  );
}

function PickableLine({ line, isPicked, children }) {
  const styles = useStyles();
  const { color } = useTheme();
  const { view, pick } = useDesk();
  const Mark = isPicked ? CircleCheck : Circle;
  function toggle() {
    const others = [...view.getState().picked].filter(id => id !== line.id);
    pick(isPicked ? others : [...others, line.id]);
  }
  return (
    <Touchable
      repeatable
      role="checkbox"
      aria-checked={isPicked}
      style={[styles.line, isPicked && styles.picked]}
      onPress={toggle}
    >
      <View style={[styles.gutter, styles.box]}>
        <Mark
          size={22}
          strokeWidth={1.8}
          color={isPicked ? color.text : color.outline}
        />
      </View>
      <View style={styles.words}>{children}</View>
    </Touchable>
  );
}

export const LineRow = memo(({ line, speaker, opensTurn, ...text }) => {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { editor, pick } = useDesk();
  const isEdited = useEditor(state => state.line?.id === line.id);
  const isCurrent = useView(view => view.currentId === line.id);
  // Undefined unless lines are being picked.
  const isPicked = useView(view => view.picked?.has(line.id));
  const inName = text.matches?.find(match => match.parts.length === 0);
  const startPicking = () => pick([line.id]);
  const editWord = (offset, doubt) =>
    editor.open(line, doubt ?? wordAround(textIn(line, text.written), offset));

  function body() {
    if (isEdited) {
      return <LineEditor key={line.id} speaker={speaker} />;
    }
    if (isPicked !== undefined) {
      return (
        <PickableLine line={line} isPicked={isPicked}>
          <LineText line={line} {...text} />
        </PickableLine>
      );
    }
    return (
      <View style={[styles.line, isCurrent && styles.current]}>
        <Time start={line.start} isCurrent={isCurrent} />
        <Pressable
          role="button"
          accessibilityHint={t('editHint')}
          style={styles.words}
          onPress={() => editor.open(line)}
          onLongPress={startPicking}
        >
          <LineText
            line={line}
            isCurrent={isCurrent}
            onPressWord={editWord}
            onLongPress={startPicking}
            {...text}
          />
        </Pressable>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {opensTurn && speaker && (
        <Speaker
          speaker={speaker}
          found={inName && (inName === text.match ? 'nameInHand' : 'nameFound')}
        />
      )}
      {body()}
    </View>
  );
});

/** A segment's words so far, until its lines replace them. */
export function DraftRow({ index, start }) {
  const styles = useStyles();
  const { jobId } = useDesk();
  const text = useDrafts(jobs => jobs[jobId]?.[index]);
  return (
    <View style={[styles.row, styles.line]}>
      <Time start={start} />
      <View style={styles.words}>
        <Label kind="reading" color="muted" testID="draft">
          {text}…
        </Label>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ color, radius, size, space, tone }) => ({
  row: { paddingHorizontal: space.md },
  speaker: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'flex-end',
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
  },
  nameFound: {
    outlineStyle: 'solid',
    outlineWidth: 3,
    outlineColor: color.highlight,
  },
  nameInHand: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: color.text,
  },
  line: { flexDirection: 'row', borderRadius: radius.control },
  current: { backgroundColor: tone.info.tint },
  picked: { backgroundColor: tone.info.tint },
  gutter: { minWidth: 52, paddingHorizontal: space.sm, paddingTop: 13 },
  box: { paddingTop: 11 },
  time: { fontVariant: ['tabular-nums'] },
  now: { fontWeight: '700' },
  words: {
    flex: 1,
    minHeight: size.touch,
    paddingVertical: space.sm,
    paddingRight: space.sm,
  },
}));
