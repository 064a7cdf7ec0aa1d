import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { SEGMENT_SEC } from '../../../core/segmentGrid';
import { GapMark } from '../../components/capture/GapMark';
import { Card, Label, Pill } from '../../components/common';
import { useGaps } from '../../hooks/useGaps';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLines } from '../../hooks/useLines';
import { useSegments } from '../../hooks/useSegments';
import { useDrafts } from '../../stores/drafts';
import { themedStyles } from '../../theme';
import { formatClock } from '../../utils/format';

// The Transcript screen has all of them.
const LATEST_LINES = 40;

const CHIPS = {
  pending: { status: 'pending', tone: 'waiting' },
  uploading: { status: 'pending', tone: 'waiting' },
  transcribing: { status: 'sent', tone: 'info' },
  done: { status: 'done', tone: 'success' },
  failed: { status: 'failed', tone: 'danger' },
};

function ScrollToNewest(props) {
  const view = useRef(null);
  return (
    <ScrollView
      ref={view}
      nestedScrollEnabled
      tabIndex={0}
      onContentSizeChange={() => view.current.scrollToEnd()}
      {...props}
    />
  );
}

function SegmentChips({ jobId }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const segments = useSegments(jobId);
  return (
    segments.length > 0 && (
      <ScrollToNewest
        horizontal
        aria-label={t('segments')}
        style={styles.chipRow}
        contentContainerStyle={styles.spaced}
      >
        {segments.map(({ index, status }) => (
          <Pill
            key={index}
            tone={CHIPS[status].tone}
            title={t('chip', {
              number: index + 1,
              status: t(`status.${CHIPS[status].status}`),
            })}
          />
        ))}
      </ScrollToNewest>
    )
  );
}

export function LiveResults({ jobId }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * (useIsTablet() ? 0.6 : 0.3);
  const lines = useLines(jobId);
  const gaps = useGaps(jobId).map(gap => ({ start: gap.atSec, gap }));
  const drafts = Object.entries(useDrafts(jobs => jobs[jobId]) ?? {}).map(
    ([index, text]) => ({
      id: index,
      start: index * SEGMENT_SEC,
      text,
      isDraft: true,
    }),
  );
  const rows = [...gaps, ...lines.slice(-LATEST_LINES), ...drafts]
    .sort((a, b) => a.start - b.start)
    .slice(-LATEST_LINES);
  return (
    <Card title={t('liveText')}>
      <SegmentChips jobId={jobId} />
      {lines.length + drafts.length === 0 && (
        <Label color="muted">{t('noTextYet')}</Label>
      )}
      {rows.length > 0 && (
        <ScrollToNewest
          style={{ maxHeight }}
          contentContainerStyle={styles.spaced}
        >
          {rows.map(({ id, start, text, gap, isDraft }) =>
            gap ? (
              <GapMark key={`${gap.reason}${start}`} gap={gap} />
            ) : (
              <View key={id}>
                <Label kind="small" color="muted">
                  {formatClock(start)}
                </Label>
                <Label kind="reading" color={isDraft ? 'muted' : 'text'}>
                  {text}
                </Label>
              </View>
            ),
          )}
        </ScrollToNewest>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  chipRow: { flexGrow: 0 },
  spaced: { gap: space.sm },
}));
