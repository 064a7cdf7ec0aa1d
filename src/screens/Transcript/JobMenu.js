import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, OptionSheet, PromptSheet } from '../../components/common';
import { deleteJob, renameJob } from '../../services/jobs';
import { copyTranscript } from '../../services/transcript/exporting';
import { inBackground } from '../../services/resume';
import { confirm, toast } from '../../stores/dialogs';

export function JobMenu({ job }) {
  const { t } = useTranslation('transcript');
  const navigation = useNavigation();
  const [open, setOpen] = useState(null);
  const actions = {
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
        onPress={() => setOpen('menu')}
      />
      <OptionSheet
        visible={open === 'menu'}
        title={t('title')}
        options={[
          { value: 'copy', title: t('copyAll'), icon: Copy },
          { value: 'rename', title: t('renameJob'), icon: Pencil },
          { value: 'delete', title: t('delete'), icon: Trash, tone: 'danger' },
        ]}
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
