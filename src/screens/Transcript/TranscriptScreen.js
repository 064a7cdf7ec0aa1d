import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { searchPattern } from '../../../core/searchPattern';
import {
  Card,
  EmptyCard,
  IconButton,
  Label,
  Page,
  SearchField,
} from '../../components/common';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useJob } from '../../hooks/useJob';
import { useLines } from '../../hooks/useLines';
import { themedStyles } from '../../theme';
import { JobHeading } from './JobHeading';
import { JobMenu } from './JobMenu';
import { JobProgress } from './JobProgress';
import { LineList } from './LineList';
import { NextSteps } from './NextSteps';

// Keyed, because navigating to another job reuses the screen.
export const TranscriptScreen = ({ route: { params } }) => (
  <Transcript key={params.jobId} {...params} />
);

function Transcript({ jobId, query: initialQuery = null }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const isTablet = useIsTablet();
  const job = useJob(jobId);
  const lines = useLines(jobId);
  const [query, setQuery] = useState(initialQuery);
  // Not deferred: FlashList takes new rows as it renders, and crashes if that is interrupted.
  const pattern = useMemo(() => searchPattern(query ?? ''), [query]);
  if (!job) {
    return (
      <Page title={t('title')}>
        {job === null && <EmptyCard message={t('gone')} />}
      </Page>
    );
  }
  const searching = query !== null;
  const hasText = lines.length > 0;
  const heading = <JobHeading job={job} hasText={hasText} />;
  const progress = <JobProgress job={job} />;
  return (
    <Page
      wide
      title={t('title')}
      scroll={false}
      actions={
        <>
          {(hasText || searching) && (
            <IconButton
              icon={searching ? X : Search}
              label={t(searching ? 'endSearch' : 'search')}
              onPress={() => setQuery(searching ? null : '')}
            />
          )}
          <JobMenu job={job} />
        </>
      }
      // Progress sits below or beside the text, so that its changes never move a line.
      footer={
        hasText &&
        !isTablet && (
          <>
            {progress}
            <NextSteps job={job} />
          </>
        )
      }
    >
      <View style={styles.panes}>
        {isTablet && (
          <ScrollView
            style={styles.side}
            contentContainerStyle={styles.sideContent}
          >
            <Card>
              {heading}
              {progress}
              {hasText && <NextSteps job={job} />}
            </Card>
          </ScrollView>
        )}
        <View style={styles.text}>
          {searching && (
            <SearchField
              autoFocus={!initialQuery}
              label={t('search')}
              value={query}
              onChangeText={setQuery}
              style={styles.search}
            />
          )}
          <LineList
            job={job}
            lines={lines}
            pattern={pattern}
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
        </View>
      </View>
    </Page>
  );
}

const useStyles = themedStyles(({ space }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: '36%', flexGrow: 0 },
  sideContent: { padding: space.gutter, paddingRight: 0 },
  text: { flex: 1 },
  search: {
    marginHorizontal: space.gutter,
    marginTop: space.md,
    marginBottom: space.xs,
  },
  header: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.gutter,
  },
}));
