import { FlashList } from '@shopify/flash-list';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { SEGMENT_SEC } from '../../../../core/segmentGrid';
import { GapMark } from '../../../components/capture/GapMark';
import { Button, EmptyCard } from '../../../components/common';
import { useGaps } from '../../../hooks/useGaps';
import { useJyutping } from '../../../hooks/useJyutping';
import { useLineFollowing } from '../../../hooks/useLineFollowing';
import { usePreference } from '../../../hooks/usePreference';
import { useDrafts } from '../../../stores/drafts';
import { themedStyles } from '../../../theme';
import { FailedSegment } from '../FailedSegment';
import { DraftRow, LineRow } from './LineRow';

/** Lines in time order, with drafts, failed segments and a recording's gaps among them. */
function rowsOf({ lines, drafted, troubled, gaps }) {
  const others = [
    ...drafted.map(index => ({
      id: `draft ${index}`,
      kind: 'draft',
      start: index * SEGMENT_SEC,
      index,
    })),
    ...troubled
      .filter(segment => segment.status === 'failed')
      .map(segment => ({
        id: `segment ${segment.index}`,
        kind: 'notice',
        start: segment.startSec,
        segment,
      })),
    ...gaps.map((gap, at) => ({
      id: `gap ${at}`,
      kind: 'notice',
      start: gap.atSec,
      gap,
    })),
  ];
  return others.length > 0
    ? [...lines, ...others].sort((a, b) => a.start - b.start)
    : lines;
}

const keyOf = row => row.id;
const typeOf = row => row.kind ?? 'line';

export function LineList({ job, lines, roots, marks, match, header }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const gaps = useGaps(job.id);
  const drafted = useDrafts(
    useShallow(jobs => Object.keys(jobs[job.id] ?? {})),
  );
  const readAs = useJyutping(usePreference('jyutping')[0]);
  const [written] = usePreference('writtenChinese');
  const { troubled } = job;
  const rows = useMemo(
    () => rowsOf({ lines, drafted, troubled, gaps }),
    [lines, drafted, troubled, gaps],
  );
  const { listProps, isAway, comeBack } = useLineFollowing(lines, rows);

  // A new function would make the list draw and measure every row again.
  const renderItem = useCallback(
    ({ item, index }) => {
      if (item.kind === 'draft') {
        return <DraftRow index={item.index} start={item.start} />;
      }
      if (item.kind === 'notice') {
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
      const speaker = roots.get(item.speakerId);
      const matches = marks.get(item.id);
      return (
        <LineRow
          line={item}
          speaker={speaker}
          opensTurn={speaker !== roots.get(rows[index - 1]?.speakerId)}
          written={written}
          matches={matches}
          match={matches?.includes(match) ? match : null}
          readAs={readAs}
        />
      );
    },
    [rows, roots, written, marks, match, readAs, styles],
  );

  return (
    <View style={styles.fill}>
      <FlashList
        {...listProps}
        data={rows}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          job.status !== 'failed' ? (
            <View style={styles.inset}>
              <EmptyCard
                icon={AudioLines}
                message={t(job.status === 'done' ? 'noSpeech' : 'textToCome')}
              />
            </View>
          ) : null
        }
      />
      {isAway && (
        <Button
          icon={LocateFixed}
          title={t('follow')}
          style={styles.follow}
          onPress={comeBack}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  fill: { flex: 1 },
  content: { paddingBottom: 64 },
  inset: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  follow: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    borderRadius: radius.round,
  },
}));
