import { FlashList } from '@shopify/flash-list';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GapMark } from '../../components/capture/GapMark';
import { EmptyCard, PromptSheet } from '../../components/common';
import { useGaps } from '../../hooks/useGaps';
import { useJyutping } from '../../hooks/useJyutping';
import { useLinePlayback } from '../../hooks/useLinePlayback';
import { usePreference } from '../../hooks/usePreference';
import { useSpeakers } from '../../hooks/useSpeakers';
import { MediaView } from '../../services/device/MediaView';
import { speakerName } from '../../services/jobs';
import { renameSpeaker } from '../../services/transcript/edits';
import { addTerms } from '../../services/vocabulary';
import { themedStyles } from '../../theme';
import { EditLineSheet } from './EditLineSheet';
import { FailedSegment } from './FailedSegment';
import { LineRow } from './LineRow';

/** Lines in time order, with failed segments and a recording's gaps among them. */
function rowsOf({ lines, troubled, gaps, pattern }) {
  if (pattern) {
    return lines.filter(line => pattern.regExp.test(line.text));
  }
  const failed = troubled.filter(segment => segment.status === 'failed');
  return [
    ...lines,
    ...failed.map(segment => ({
      id: `segment ${segment.index}`,
      start: segment.startSec,
      segment,
    })),
    ...gaps.map((gap, at) => ({ id: `gap ${at}`, start: gap.atSec, gap })),
  ].sort((a, b) => a.start - b.start);
}

const keyOf = row => row.id;
const typeOf = row => (row.speakerId ? 'line' : 'notice');

export function LineList({ job, lines, pattern, header }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const speakers = useSpeakers(job.id);
  const gaps = useGaps(job.id);
  const readAs = useJyutping(usePreference('jyutping')[0]);
  const { toggle, spoken, player, playerKey } = useLinePlayback(job.id);
  const [editing, setEditing] = useState(null);
  const [renaming, setRenaming] = useState(null);
  const [term, setTerm] = useState(null);
  const { troubled } = job;
  const rows = useMemo(
    () => rowsOf({ lines, troubled, gaps, pattern }),
    [lines, troubled, gaps, pattern],
  );

  // A new function would make the list draw and measure every row again.
  const renderItem = useCallback(
    ({ item, index }) => {
      if (item.segment || item.gap) {
        return (
          <View style={styles.inset}>
            {item.gap ? (
              <GapMark gap={item.gap} />
            ) : (
              <FailedSegment key={item.id} segment={item.segment} />
            )}
          </View>
        );
      }
      const opensTurn = rows[index - 1]?.speakerId !== item.speakerId;
      return (
        <LineRow
          line={item}
          speaker={
            opensTurn && speakers.find(({ id }) => id === item.speakerId)
          }
          spoken={spoken?.lineId === item.id ? spoken : null}
          pattern={pattern}
          readAs={readAs}
          onPlay={toggle}
          onEdit={setEditing}
          onRename={setRenaming}
        />
      );
    },
    [rows, speakers, spoken, pattern, readAs, toggle, styles],
  );
  const emptyMessage =
    (pattern && 'noMatch') ||
    (job.status === 'done' ? 'noSpeech' : 'textToCome');

  return (
    <>
      <FlashList
        data={rows}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          job.status !== 'failed' ? (
            <View style={styles.inset}>
              <EmptyCard
                icon={pattern ? SearchX : AudioLines}
                message={t(emptyMessage)}
              />
            </View>
          ) : null
        }
      />
      {player && <MediaView key={playerKey} {...player} />}
      {editing && (
        <EditLineSheet
          line={editing}
          speakers={speakers}
          onCorrected={setTerm}
          onClose={() => setEditing(null)}
        />
      )}
      {renaming && (
        <PromptSheet
          selectTextOnFocus
          title={t('renameSpeaker')}
          label={t('speakerName')}
          hint={t('renameHint')}
          initial={renaming.label ?? ''}
          placeholder={speakerName(renaming)}
          maxLength={40}
          onSave={name => renameSpeaker(renaming.id, name)}
          onClose={() => setRenaming(null)}
        />
      )}
      {term && (
        <PromptSheet
          required
          title={t('account:vocabulary')}
          label={t('account:term')}
          hint={t('account:vocabularyDetail')}
          initial={term}
          saveLabel={t('addTerm')}
          onSave={addTerms}
          onClose={() => setTerm(null)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { paddingBottom: space.xl },
  inset: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
}));
