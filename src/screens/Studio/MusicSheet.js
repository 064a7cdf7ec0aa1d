import FolderOpen from 'lucide-react-native/icons/folder-open';
import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';
import { BEDS } from '../../../core/studio/music';
import { useAddMusic, useSuggestedBed } from '../../hooks/useStudioTools';
import { useProject } from '../../stores/editor';
import {
  ErrorNotice,
  ItemRow,
  Label,
  Pill,
  Sheet,
  Working,
} from '../../components/common';

export function MusicSheet({ onClose }) {
  const { t } = useTranslation('studio');
  const project = useProject();
  const suggested = useSuggestedBed(project);
  const adding = useAddMusic(project, onClose);
  return (
    <Sheet title={t('tools.music')} onClose={onClose}>
      {adding.isPending || suggested.isPending ? (
        <Working
          message={t(adding.isPending ? 'addingMusic' : 'readingPace')}
        />
      ) : (
        <Label color="muted">{t('musicDetail')}</Label>
      )}
      <ErrorNotice error={adding.error ?? suggested.error} />
      {Object.entries(BEDS).map(([name, { bpm }]) => (
        <ItemRow
          key={name}
          icon={Music}
          tone="teal"
          title={t(`beds.${name}`)}
          detail={t('tempo', { bpm })}
          accessory={
            name === suggested.data && (
              <Pill title={t('fitsPace')} tone="success" />
            )
          }
          disabled={adding.isPending}
          onPress={() => adding.mutate(name)}
        />
      ))}
      <ItemRow
        icon={FolderOpen}
        tone="neutral"
        title={t('ownMusic')}
        disabled={adding.isPending}
        onPress={() => adding.mutate(null)}
      />
    </Sheet>
  );
}
