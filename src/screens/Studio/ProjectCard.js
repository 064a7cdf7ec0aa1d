import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  Card,
  IconButton,
  Label,
  PromptSheet,
  Touchable,
} from '../../components/common';
import { usePoster } from '../../hooks/useProjects';
import { inBackground } from '../../services/runner';
import { deleteProject } from '../../services/studio/projectStore';
import { confirm } from '../../stores/dialogs';
import { renameProject } from '../../stores/editor';
import { themedStyles, useTheme } from '../../theme';
import { formatClock, formatMoment } from '../../utils/format';

const LONGEST_TITLE = 100;

export function ProjectCard({ project, onOpen }) {
  const { t, i18n } = useTranslation('studio');
  const styles = useStyles();
  const { color } = useTheme();
  const [isRenaming, setRenaming] = useState(false);
  const uri = usePoster(project);
  const { id, title, cutSec, updatedAt } = project;
  async function remove() {
    const agreed = await confirm({
      title: t('deleteProject', { title }),
      message: t('deleteProjectDetail'),
      confirmLabel: t('delete'),
      danger: true,
    });
    if (agreed) {
      await deleteProject(id);
    }
  }
  return (
    <Card style={styles.card}>
      <Touchable style={styles.project} onPress={() => onOpen(id)}>
        <View aria-hidden style={styles.poster}>
          <Clapperboard size={22} color={color.muted} strokeWidth={1.8} />
          {uri && (
            <Image
              testID="poster"
              source={{ uri }}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.words}>
          <Label kind="strong" numberOfLines={2}>
            {title}
          </Label>
          <Label kind="small" color="muted">
            {formatClock(cutSec)} · {formatMoment(updatedAt, i18n.language)}
          </Label>
        </View>
      </Touchable>
      <IconButton
        icon={Pencil}
        iconSize={18}
        color="muted"
        label={t('renameProject', { title })}
        onPress={() => setRenaming(true)}
      />
      {isRenaming && (
        <PromptSheet
          required
          title={t('renameProject', { title })}
          label={t('projectName')}
          initial={title}
          maxLength={LONGEST_TITLE}
          onSave={text => renameProject(id, text.trim())}
          onClose={() => setRenaming(false)}
        />
      )}
      <IconButton
        icon={Trash}
        iconSize={18}
        color="muted"
        label={t('deleteProject', { title })}
        onPress={() => inBackground(remove)}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: space.sm,
  },
  project: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  poster: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: color.quiet,
  },
  words: { flex: 1, gap: 2 },
}));
