import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  ErrorNotice,
  IconButton,
  ItemRow,
  Notice,
  Page,
  Row,
} from '../../components/common';
import { VideoChoice } from '../../components/studio/VideoChoice';
import { useProjects } from '../../hooks/useProjects';
import { inBackground } from '../../services/resume';
import { deleteProject } from '../../services/studio/projectStore';
import { confirm } from '../../stores/dialogs';
import { formatClock, formatMoment } from '../../utils/format';

export function StudioScreen({ navigation, route }) {
  const { t, i18n } = useTranslation('studio');
  const { data: projects, error, refetch } = useProjects();
  const clipId = route.params?.clipId;
  const forgetClip = () => navigation.setParams({ clipId: undefined });
  function open(projectId) {
    forgetClip();
    navigation.navigate('Editor', { projectId, clipId });
  }
  async function remove({ id, title }) {
    const agreed = await confirm({
      title: t('deleteProject', { title }),
      message: t('deleteProjectDetail'),
      confirmLabel: t('delete'),
      danger: true,
    });
    if (agreed) {
      await inBackground(() => deleteProject(id));
    }
  }
  return (
    <Page title={t('tabs.Studio')}>
      {clipId && (
        <Notice message={t('chooseProject')}>
          <Button title={t('cancel')} kind="outline" onPress={forgetClip} />
        </Notice>
      )}
      <VideoChoice message={t('intro')} onCreated={open} />
      <ErrorNotice error={error} onRetry={refetch} />
      {projects?.map(project => (
        <Row key={project.id}>
          <ItemRow
            icon={Clapperboard}
            tone="pink"
            title={project.title}
            detail={`${formatClock(project.durationSec)} · ${formatMoment(project.updatedAt, i18n.language)}`}
            style={styles.project}
            onPress={() => open(project.id)}
          />
          <IconButton
            icon={Trash}
            color="muted"
            label={t('deleteProject', project)}
            onPress={() => remove(project)}
          />
        </Row>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ project: { flex: 1 } });
