import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  IconButton,
  Label,
  Pill,
  PromptSheet,
  Row,
  WorkNotice,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useWork } from '../../hooks/useWork';
import { inBackground, waitsForPerson } from '../../services/runner';
import {
  exportClip,
  renameClip,
  titleOf,
} from '../../services/voice/clipStore';
import { saveAtSpeed, SPEECH } from '../../services/voice/making';
import { themedStyles } from '../../theme';
import { formatClock } from '../../utils/format';
import { formatSpeed } from './SpeedControl';

const TITLE_LENGTH = 120;

function ClipPill({ clip }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const work = useWork(SPEECH, clip.id);
  const unsaved = work && waitsForPerson(work) ? 'unfinished' : 'saving';
  return (
    <Row style={styles.pill}>
      <Pill
        title={t(clip.filePath ? 'saved' : unsaved)}
        tone={clip.filePath ? 'success' : 'waiting'}
      />
    </Row>
  );
}

/** A clip in a header, while its text fills the screen. */
export function ClipActions({ clip }) {
  const { t } = useTranslation('voice');
  return (
    <>
      <ClipPill clip={clip} />
      <IconButton
        icon={Share}
        label={t('export')}
        disabled={!clip.filePath}
        onPress={() => inBackground(() => exportClip(clip))}
      />
    </>
  );
}

function SavedClip({ clip, speed }) {
  const { t } = useTranslation('voice');
  const navigation = useNavigation();
  const work = useWork(SPEECH, clip.id);
  const sharing = useAction(() => exportClip(clip));
  return (
    <>
      <Row wrap>
        <Button
          kind="quiet"
          icon={Share}
          title={t('export')}
          busy={sharing.busy}
          onPress={() => sharing.run()}
        />
        <Button
          kind="quiet"
          icon={Clapperboard}
          title={t('addToStudio')}
          onPress={() =>
            navigation.navigate('Studio', {
              screen: 'StudioMain',
              params: { clipId: clip.id },
              pop: true,
            })
          }
        />
        {speed !== clip.speed && (
          <Button
            kind="quiet"
            title={t('saveAt', { speed: formatSpeed(speed) })}
            busy={Boolean(work) && !work.error}
            onPress={() => inBackground(() => saveAtSpeed(clip.id, speed))}
          />
        )}
      </Row>
      <ErrorNotice error={sharing.error} />
      <WorkNotice kind={SPEECH} id={clip.id} />
    </>
  );
}

/** A clip's name and state, and what can be done with it once it is saved. */
export function ClipCard({ clip, partName, speed }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const [isRenaming, setRenaming] = useState(false);
  return (
    <Card testID="clip" style={styles.card}>
      <Row>
        <Label kind="strong" numberOfLines={1} style={styles.title}>
          {clip.title ?? partName ?? t('clip')}
        </Label>
        <IconButton
          icon={Pencil}
          iconSize={18}
          label={t('rename')}
          style={styles.rename}
          onPress={() => setRenaming(true)}
        />
      </Row>
      <Row wrap>
        <ClipPill clip={clip} />
        {clip.filePath ? (
          <Label kind="small" color="muted">
            {formatClock(clip.durationSec)} · {formatSpeed(clip.speed)}
          </Label>
        ) : null}
      </Row>
      {clip.filePath ? <SavedClip clip={clip} speed={speed} /> : null}
      {isRenaming && (
        <PromptSheet
          title={t('rename')}
          label={t('clipName')}
          initial={titleOf(clip)}
          maxLength={TITLE_LENGTH}
          selectTextOnFocus
          onSave={title => renameClip(clip.id, title)}
          onClose={() => setRenaming(false)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.sm, paddingTop: space.xs },
  title: { flex: 1 },
  rename: { marginRight: -space.md },
  pill: { flexShrink: 1 },
}));
