import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { exportClip } from '../../services/voice/clipStore';
import { makeClip } from '../../services/voice/making';
import { formatClock } from '../../utils/format';
import {
  Button,
  Card,
  ErrorNotice,
  Label,
  Pill,
  Row,
} from '../../components/common';
import { formatSpeed } from './SpeedControl';

/** A clip's state, and what can be done with it once it is saved. */
export function ClipCard({ clip, title, speed, showsError = true }) {
  const { t } = useTranslation('voice');
  const navigation = useNavigation();
  const making = useAction(wanted => makeClip(clip.id, { speed: wanted }));
  const sharing = useAction(() => exportClip(clip));
  const isSaved = clip.filePath !== null;
  const state = isSaved ? 'saved' : clip.error ? 'unfinished' : 'saving';
  return (
    <Card testID="clip">
      <Row spread wrap>
        <Label kind="strong">{title ?? t('clip')}</Label>
        <Pill title={t(state)} tone={isSaved ? 'success' : 'waiting'} />
      </Row>
      {isSaved ? (
        <>
          <Label kind="small" color="muted">
            {formatClock(clip.durationSec)} · {formatSpeed(clip.speed)}
          </Label>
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
                busy={making.busy}
                onPress={() => making.run(speed)}
              />
            )}
          </Row>
          <ErrorNotice error={sharing.error ?? making.error} />
        </>
      ) : (
        showsError && (
          <ErrorNotice error={clip.error} onRetry={() => making.run()} />
        )
      )}
    </Card>
  );
}
