import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard, ErrorNotice, Page, Working } from '../../components/common';
import { VideoChoice } from './VideoChoice';
import {
  useOpenProject,
  useProjectLink,
  useProjectOfJob,
} from '../../hooks/useProjects';
import { Editor } from './Editor';

function Opening({ error, children }) {
  const { t } = useTranslation('studio');
  return (
    <Page title={t('tabs.Studio')}>
      <ErrorNotice error={error} />
      {children || (!error && <Working message={t('opening')} />)}
    </Page>
  );
}

function ProjectEditor({ id }) {
  const { t } = useTranslation('studio');
  const { isOpen, error } = useOpenProject(id);
  if (useProjectLink(id) === null) {
    return (
      <Opening>
        <EmptyCard message={t('errors.studio_project_gone')} />
      </Opening>
    );
  }
  return isOpen ? <Editor /> : <Opening error={error} />;
}

function FromTranscript({ jobId, onFound }) {
  const { t } = useTranslation('studio');
  const { mutate: find, data, error } = useProjectOfJob(onFound);
  useEffect(() => find(jobId), [find, jobId]);
  return (
    <Opening error={error}>
      {data === null && (
        <VideoChoice
          message={t('needsVideo')}
          jobId={jobId}
          onCreated={onFound}
        />
      )}
    </Opening>
  );
}

export function EditorScreen({ navigation, route }) {
  const { projectId, jobId } = route.params;
  // There is one editor, and each tab's stack may hold this screen.
  const isFocused = useIsFocused();
  if (!projectId) {
    const onFound = id => navigation.setParams({ projectId: id });
    return <FromTranscript jobId={jobId} onFound={onFound} />;
  }
  return isFocused ? (
    <ProjectEditor key={projectId} id={projectId} />
  ) : (
    <Opening />
  );
}
