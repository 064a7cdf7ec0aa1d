import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchPattern } from '../../../core/searchPattern';
import { EmptyCard, Field, IconButton, Page } from '../../components/common';
import { useJob } from '../../hooks/useJob';
import { useLines } from '../../hooks/useLines';
import { themedStyles } from '../../theme';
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
  const job = useJob(jobId);
  const lines = useLines(jobId);
  const [query, setQuery] = useState(initialQuery);
  const typed = useDeferredValue(query);
  const pattern = useMemo(() => searchPattern(typed ?? ''), [typed]);
  if (!job) {
    return (
      <Page title={t('title')}>
        {job === null && <EmptyCard message={t('gone')} />}
      </Page>
    );
  }
  const searching = query !== null;
  return (
    <Page
      title={t('title')}
      scroll={false}
      actions={
        <>
          <IconButton
            icon={searching ? X : Search}
            label={t(searching ? 'endSearch' : 'search')}
            onPress={() => setQuery(searching ? null : '')}
          />
          <JobMenu job={job} />
        </>
      }
      // Progress sits below the text, so that its changes never move a line.
      footer={
        (job.status !== 'done' || lines.length > 0) && (
          <>
            <JobProgress job={job} />
            {lines.length > 0 && <NextSteps job={job} />}
          </>
        )
      }
    >
      {searching && (
        <Field
          hideLabel
          autoFocus={!initialQuery}
          label={t('search')}
          placeholder={t('search')}
          value={query}
          onChangeText={setQuery}
          enterKeyHint="search"
          maxLength={100}
          style={styles.search}
        />
      )}
      <LineList job={job} lines={lines} pattern={pattern} />
    </Page>
  );
}

const useStyles = themedStyles(({ space }) => ({
  search: { marginHorizontal: space.gutter, marginVertical: space.sm },
}));
