import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { useVoiceClipChoices } from '../../hooks/useProjects';
import { formatClock } from '../../utils/format';
import { Button, ItemRow, Label, Sheet } from '../../components/common';

export function VoiceOverSheet({ onChoose, onClose }) {
  const { t } = useTranslation('studio');
  const navigation = useNavigation();
  const clips = useVoiceClipChoices();
  const closing = action => () => {
    onClose();
    action();
  };
  return (
    <Sheet title={t('tools.voice')} onClose={onClose}>
      <Label color="muted">
        {t(clips?.length === 0 ? 'noVoiceClips' : 'voiceDetail')}
      </Label>
      <Button
        title={t('makeVoiceClip')}
        kind="quiet"
        onPress={closing(() => navigation.navigate('Voice'))}
      />
      {clips?.map(({ id, text, durationSec }) => (
        <ItemRow
          key={id}
          icon={AudioLines}
          tone="violet"
          title={text}
          detail={formatClock(durationSec)}
          onPress={closing(() => onChoose(id))}
        />
      ))}
    </Sheet>
  );
}
