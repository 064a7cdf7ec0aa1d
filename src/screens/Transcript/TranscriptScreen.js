import Redo from 'lucide-react-native/icons/redo-2';
import Search from 'lucide-react-native/icons/search';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Card,
  EmptyCard,
  IconButton,
  Label,
  Page,
} from '../../components/common';
import {
  DeskContext,
  useDesk,
  useDuration,
  useEditor,
  useHistory,
  useNewDesk,
  useView,
} from '../../hooks/useDesk';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useJob } from '../../hooks/useJob';
import { useLines } from '../../hooks/useLines';
import { useLineSearch } from '../../hooks/useLineSearch';
import { usePreference } from '../../hooks/usePreference';
import { useSpeakers } from '../../hooks/useSpeakers';
import { inBackground } from '../../services/runner';
import { themedStyles } from '../../theme';
import { EditBar } from './editing/EditBar';
import { CorrectionOffer } from './editing/Offers';
import { PickBar } from './editing/PickBar';
import { SearchBar } from './editing/SearchBar';
import { JobHeading } from './JobHeading';
import { JobMenu } from './JobMenu';
import { JobProgress } from './JobProgress';
import { LineList } from './lines/LineList';
import { Player } from './player/Player';
import { NextSteps } from './publishing/NextSteps';
import { Sheets } from './Sheets';
import { SpeakerList } from './speakers/SpeakerList';
import { ToolStrip } from './ToolStrip';

// Keyed, because navigating to another job reuses the screen.
export const TranscriptScreen = ({ route: { params } }) => (
  <Desk key={params.jobId} params={params} />
);

function Desk({ params }) {
  const { t } = useTranslation('transcript');
  const job = useJob(params.jobId);
  const lines = useLines(params.jobId);
  const desk = useNewDesk(params.jobId, lines);
  useEffect(() => {
    if (params.startSec >= 0) {
      desk.player.play(params.startSec);
    } else if (!params.query) {
      inBackground(desk.player.restorePlace);
    }
  }, [desk, params]);
  return job ? (
    <DeskContext value={desk}>
      <Transcript job={job} lines={lines} initialQuery={params.query ?? null} />
    </DeskContext>
  ) : (
    <Page title={t('title')}>
      {job === null && <EmptyCard message={t('gone')} />}
    </Page>
  );
}

function History() {
  const { t } = useTranslation('transcript');
  const { jobId, travel } = useDesk();
  const history = useHistory(jobId);
  return (
    history.undo.length + history.redo.length > 0 &&
    Object.entries({ undo: Undo, redo: Redo }).map(([way, icon]) => (
      <IconButton
        key={way}
        icon={icon}
        label={t(`history.${way}`)}
        disabled={history[way].length === 0}
        onPress={() => inBackground(() => travel(way))}
      />
    ))
  );
}

function Transcript({ job, lines, initialQuery }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { editor } = useDesk();
  const { roots, people } = useSpeakers(job.id, lines);
  const durationSec = useDuration(job.id);
  const [written] = usePreference('writtenChinese');
  const [query, setQuery] = useState(initialQuery);
  const [matchNumber, setMatchNumber] = useState(0);
  const search = useLineSearch({ query, lines, roots, written });
  const isEditing = useEditor(({ line }) => line !== null);
  const isPicking = useView(({ picked }) => picked !== null);

  const isSearching = query !== null;
  const hasText = lines.length > 0;
  const match = search.matches[matchNumber] ?? search.matches[0];
  const shared = { job, lines, roots, people };
  const heading = <JobHeading job={job} hasText={hasText} />;
  const progress = <JobProgress job={job} />;
  const player = durationSec > 0 && (
    <Player
      large={isTablet}
      durationSec={durationSec}
      lines={lines}
      roots={roots}
    />
  );
  const steps = hasText && <NextSteps job={job} />;
  // Progress sits below or beside the text, so that its changes never move a line.
  const dock = !isTablet && (hasText || player) && (
    <>
      {hasText && !isSearching && progress}
      {player}
      {!isSearching && steps}
    </>
  );
  return (
    <Page
      wide
      title={t('title')}
      scroll={false}
      actions={
        <>
          <History />
          {(hasText || isSearching) && (
            <IconButton
              icon={isSearching ? X : Search}
              label={t(isSearching ? 'endSearch' : 'search')}
              onPress={() => {
                editor.close({ resumes: false });
                setQuery(isSearching ? null : '');
              }}
            />
          )}
          <JobMenu job={job} hasText={hasText} />
        </>
      }
      footer={
        (isEditing && <EditBar lines={lines} />) ||
        (isPicking && <PickBar {...shared} />) ||
        dock
      }
    >
      <View style={styles.panes}>
        {isTablet && (
          <ScrollView
            style={styles.side}
            contentContainerStyle={styles.sideContent}
          >
            {heading}
            {progress}
            {player}
            {steps}
            {hasText && (
              <Card title={t('speakers')}>
                <SpeakerList people={people} />
              </Card>
            )}
          </ScrollView>
        )}
        <View style={styles.text}>
          {isSearching ? (
            <SearchBar
              {...search}
              autoFocus={!initialQuery}
              query={query}
              match={match}
              onQuery={setQuery}
              onMove={setMatchNumber}
            />
          ) : (
            hasText &&
            (isTablet || !isEditing) && (
              <ToolStrip lines={lines} people={people} />
            )
          )}
          <LineList
            {...shared}
            marks={search.marks}
            match={match}
            header={
              <View style={styles.header}>
                {!isTablet && heading}
                {!isTablet && !hasText && progress}
                {hasText && (
                  <Label kind="small" color="muted">
                    {t('howTo')}
                  </Label>
                )}
              </View>
            }
          />
          {!isEditing && !isPicking && !isSearching && (
            <CorrectionOffer lines={lines} />
          )}
        </View>
      </View>
      <Sheets {...shared} />
    </Page>
  );
}

const useStyles = themedStyles(({ space }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: '38%', flexGrow: 0 },
  sideContent: { gap: space.lg, padding: space.gutter, paddingRight: space.sm },
  text: { flex: 1 },
  header: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
  },
}));
