import Film from 'lucide-react-native/icons/film';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Columns,
  EmptyCard,
  ErrorNotice,
  Label,
  Notice,
  Page,
} from '../../components/common';
import { VideoChoice } from './VideoChoice';
import { useProjects } from '../../hooks/useProjects';
import { themedStyles } from '../../theme';
import { ProjectCard } from './ProjectCard';

export function StudioScreen({ navigation, route }) {
  const { t } = useTranslation('studio');
  const styles = useStyles();
  const { data: projects, error, refetch } = useProjects();
  const clipId = route.params?.clipId;
  const forgetClip = () => navigation.setParams({ clipId: undefined });
  function open(projectId) {
    forgetClip();
    navigation.navigate('Editor', { projectId, clipId });
  }
  return (
    <Page wide title={t('tabs.Studio')} showing={clipId}>
      {clipId && (
        <Notice message={t('chooseProject')}>
          <Button title={t('cancel')} kind="outline" onPress={forgetClip} />
        </Notice>
      )}
      <Columns>
        <VideoChoice message={t('intro')} onCreated={open} />
        <View style={styles.projects}>
          <Label kind="heading" role="heading">
            {t('projects')}
          </Label>
          <ErrorNotice error={error} onRetry={refetch} />
          {projects?.length === 0 && (
            <EmptyCard icon={Film} message={t('noProjects')} />
          )}
          {projects?.map(project => (
            <ProjectCard key={project.id} project={project} onOpen={open} />
          ))}
        </View>
      </Columns>
    </Page>
  );
}

const useStyles = themedStyles(({ space }) => ({
  projects: { gap: space.sm },
}));
