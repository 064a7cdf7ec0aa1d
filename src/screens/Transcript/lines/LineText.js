import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { doubtsIn, placeWords } from '../../../../core/corrections';
import { Label, RubyText } from '../../../components/common';
import { usePlayer } from '../../../hooks/useDesk';
import { textIn, wordsIn } from '../../../services/transcript/wording';
import { themedStyles } from '../../../theme';

const within = (offset, { from, to }) => offset >= from && offset < to;

/** Cuts the text wherever a word or a mark begins or ends: `[{from, text}]`. */
function piecesOf(text, ranges) {
  const edges = [
    ...new Set([0, ...ranges.flatMap(({ from, to }) => [from, to])]),
  ]
    .filter(edge => edge < text.length)
    .sort((a, b) => a - b);
  return edges.map((from, at) => ({
    from,
    text: text.slice(from, edges[at + 1]),
  }));
}

/** A line's words, marking the one being heard, the doubtful ones, and what a search found. */
export function LineText({
  line,
  written,
  isCurrent,
  matches = [],
  match,
  readAs,
  onPressWord,
  onLongPress,
}) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const text = textIn(line, written);
  const { words, doubts } = useMemo(() => {
    const timed = wordsIn(line, written);
    return { words: placeWords(timed), doubts: written ? [] : doubtsIn(timed) };
  }, [line, written]);
  const heard = usePlayer(
    ({ playing, position }) =>
      isCurrent &&
      playing &&
      position < line.end &&
      words.findLast(word => word.start <= position),
  );
  const own = ({ parts }) => parts.filter(part => part.line.id === line.id);
  const found = matches.flatMap(own);
  const inHand = match ? own(match) : [];
  const isMarked = offset =>
    [...found, heard || {}].some(range => within(offset, range));

  if (!text) {
    return (
      <Label kind="small" color="muted" style={styles.leftOut}>
        {t('leftOut', { text: line.text })}
      </Label>
    );
  }
  if (readAs) {
    return (
      <RubyText
        tokens={readAs(text).map(token => ({
          ...token,
          marked: isMarked(token.offset),
        }))}
      />
    );
  }
  return (
    <Label kind="reading" testID="line">
      {piecesOf(text, [...words, ...doubts, ...found]).map(piece => {
        const doubt = doubts.find(range => within(piece.from, range));
        const marked = isMarked(piece.from);
        return (
          <Text
            key={piece.from}
            suppressHighlighting
            testID={(marked && 'marked') || (doubt && 'doubt') || undefined}
            style={[
              doubt && styles.doubt,
              marked && styles.marked,
              inHand.some(range => within(piece.from, range)) && styles.inHand,
            ]}
            onPress={
              onPressWord &&
              (() =>
                onPressWord(
                  piece.from + Math.max(0, piece.text.search(/[\p{L}\p{N}]/u)),
                  doubt,
                ))
            }
            onLongPress={onLongPress}
          >
            {piece.text}
          </Text>
        );
      })}
    </Label>
  );
}

const useStyles = themedStyles(({ color, tone }) => ({
  doubt: {
    color: tone.waiting.text,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
  marked: { color: color.text, backgroundColor: color.highlight },
  inHand: { color: color.onPrimary, backgroundColor: color.primary },
  leftOut: { marginTop: 5 },
}));
