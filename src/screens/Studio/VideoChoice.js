import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { useNewProject } from '../../hooks/useProjects';
import { Button, ErrorNotice, HeroCard } from '../../components/common';

/** Starts a project from a video, for the transcript `jobId` if there is one. */
export function VideoChoice({ message, jobId, onCreated }) {
  const { t } = useTranslation('studio');
  const creating = useNewProject(jobId, onCreated);
  const source = (from, icon, kind) => (
    <Button
      title={t(`createFrom.${from}`)}
      {...{ icon, kind }}
      busy={creating.isPending && creating.variables === from}
      disabled={creating.isPending}
      onPress={() => creating.mutate(from)}
    />
  );
  return (
    <HeroCard icon={Clapperboard} title={t('heroTitle')} detail={message}>
      <ErrorNotice error={creating.error} />
      {source('gallery', Images, 'onHero')}
      {source('files', FolderOpen, 'quietOnHero')}
    </HeroCard>
  );
}
