import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BYTES_PER_SAMPLE, SPEECH_RATE } from '../../../core/wav';
import { IconButton, OptionSheet, PromptSheet } from '../../components/common';
import { useDesk } from '../../hooks/useDesk';
import { deleteJob, renameJob } from '../../services/jobs';
import { inBackground } from '../../services/runner';
import { keepAudio } from '../../services/transcript/audio';
import { copyTranscript } from '../../services/transcript/exporting';
import { openVideo } from '../../services/transcript/quotes';
import { confirm, toast } from '../../stores/dialogs';

export function JobMenu({ job, hasText }) {
  const { t } = useTranslation('transcript');
  const navigation = useNavigation();
  const [open, setOpen] = useState(null);
  const { editor, pick, player } = useDesk();
  const isVideo = job.source === 'link' && job.durationSec > 0;
  const megabytes = Math.ceil(
    (job.durationSec * SPEECH_RATE * BYTES_PER_SAMPLE) / 1e6,
  );
  const actions = {
    pick: () => pick([]),
    video: () => openVideo(job, player),
    async keep() {
      toast(t('keepingAudio'));
      await keepAudio(job.id);
      toast(t('keptAudio'));
    },
    rename: () => setOpen('rename'),
    async copy() {
      await copyTranscript(job.id);
      toast(t('copied'));
    },
    async delete() {
      const agreed = await confirm({
        title: t('deleteTitle'),
        message: t('deleteMessage'),
        confirmLabel: t('delete'),
        danger: true,
      });
      if (agreed) {
        navigation.goBack();
        await deleteJob(job.id);
      }
    },
  };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('more')}
        onPress={() => {
          editor.close({ resumes: false });
          setOpen('menu');
        }}
      />
      <OptionSheet
        visible={open === 'menu'}
        title={t('title')}
        options={[
          hasText && { value: 'copy', title: t('copyAll'), icon: Copy },
          hasText && {
            value: 'pick',
            title: t('pickLines'),
            detail: t('pickLinesDetail'),
            icon: ListChecks,
          },
          isVideo && {
            value: 'video',
            title: t('openVideo'),
            icon: ExternalLink,
          },
          isVideo && {
            value: 'keep',
            title: t('keepAudio'),
            detail: t('keepAudioDetail', { megabytes }),
            icon: Download,
          },
          { value: 'rename', title: t('renameJob'), icon: Pencil },
          { value: 'delete', title: t('delete'), icon: Trash, tone: 'danger' },
        ].filter(Boolean)}
        onSelect={name => inBackground(actions[name])}
        onClose={() => setOpen(null)}
      />
      {open === 'rename' && (
        <PromptSheet
          required
          title={t('renameJob')}
          label={t('jobTitle')}
          initial={job.title}
          maxLength={200}
          onSave={title => renameJob(job.id, title)}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
