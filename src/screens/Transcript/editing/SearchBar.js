import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Replace from 'lucide-react-native/icons/replace';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { surestMatches } from '../../../../core/searchPattern';
import {
  Button,
  ErrorNotice,
  Field,
  IconButton,
  Label,
  Row,
  SearchField,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useDesk } from '../../../hooks/useDesk';
import { usePreference } from '../../../hooks/usePreference';
import { replaceMatches } from '../../../services/transcript/edits';
import { textIn } from '../../../services/transcript/wording';
import { themedStyles } from '../../../theme';
import { SmallButton } from '../SmallButton';

function Replacing({ query, matches, match, onReplacedOne }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { jobId, editor, offerUndo } = useDesk();
  const [written] = usePreference('writtenChinese');
  const [text, setText] = useState('');
  const all = surestMatches(matches, query, ({ parts: [part, ...more] }) =>
    part && more.length === 0
      ? textIn(part.line, written).slice(part.from, part.to)
      : null,
  );
  const replace = useAction(async chosen => {
    await editor.close({ resumes: false });
    await replaceMatches(
      jobId,
      chosen.map(({ parts }) => parts),
      text,
      written,
    );
    chosen === all
      ? offerUndo(t('replaced', { count: chosen.length }))
      : onReplacedOne(text);
  });
  return (
    <>
      <Row>
        <Field
          hideLabel
          autoFocus
          autoCorrect={false}
          label={t('replaceWith')}
          placeholder={t('replaceWith')}
          maxLength={100}
          style={styles.fill}
          value={text}
          onChangeText={setText}
        />
        <Button
          repeatable
          kind="quiet"
          title={t('replaceOne')}
          aria-label={t('replaceThis')}
          disabled={!match?.parts.length}
          onPress={() => replace.run([match])}
        />
        <Button
          title={t('replaceAll')}
          aria-label={t('replaceEvery')}
          disabled={all.length === 0}
          onPress={() => replace.run(all)}
        />
      </Row>
      <ErrorNotice error={replace.error} />
    </>
  );
}

/** `onMove(number)` asks for another of `matches` to be the `match` in hand. */
export function SearchBar({
  query,
  pattern,
  matches,
  match,
  isMissed,
  elsewhere,
  autoFocus,
  onQuery,
  onMove,
}) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { reveal } = useDesk();
  const [, setWritten] = usePreference('writtenChinese');
  const [isReplacing, setReplacing] = useState(false);
  const number = matches.indexOf(match);
  const total = matches.length;
  const lineId = match?.line.id;
  useEffect(() => reveal(lineId), [lineId, number, reveal]);
  const move = by => total > 0 && onMove((number + by + total) % total);
  return (
    <View style={styles.bar}>
      <SearchField
        autoFocus={autoFocus}
        label={t('search')}
        value={query}
        submitBehavior="submit"
        onSubmitEditing={() => move(1)}
        onChangeText={text => {
          onQuery(text);
          onMove(0);
        }}
      />
      <Row style={styles.moves}>
        <View style={styles.fill}>
          {elsewhere > 0 ? (
            <SmallButton
              tone="info"
              title={t('foundAsSpoken', { count: elsewhere })}
              onPress={() => setWritten(false)}
            />
          ) : (
            <Label color="muted" role="status">
              {total > 0
                ? t('matchOf', { number: number + 1, total })
                : isMissed && t('noMatch')}
            </Label>
          )}
        </View>
        <IconButton
          icon={ChevronUp}
          label={t('previousMatch')}
          disabled={total < 2}
          onPress={() => move(-1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('nextMatch')}
          disabled={total < 2}
          onPress={() => move(1)}
        />
        <SmallButton
          icon={Replace}
          title={t('replace')}
          tone={isReplacing ? 'info' : 'neutral'}
          aria-expanded={isReplacing}
          onPress={() => setReplacing(!isReplacing)}
        />
      </Row>
      {isReplacing && (
        <View style={styles.replacing}>
          {/* A replacement that is itself a match stays in the list, and is stepped over. */}
          <Replacing
            query={query}
            matches={matches}
            match={match}
            onReplacedOne={text => pattern.regExp.test(text) && move(1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ color, space }) => ({
  bar: {
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    borderBottomWidth: 1,
    borderColor: color.border,
  },
  moves: { gap: 0 },
  fill: { flex: 1 },
  replacing: { gap: space.sm, paddingBottom: space.sm },
}));
