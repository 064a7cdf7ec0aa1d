import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { MAX_SPEAKERS } from '../../../../core/speakers';
import { OptionSheet } from '../../../components/common';
import { useDesk } from '../../../hooks/useDesk';
import { inBackground } from '../../../services/runner';
import { speakerName } from '../../../services/transcript/reading';
import { giveLines, NEW_SPEAKER } from '../../../services/transcript/speakers';
import { speakerTone } from '../../../theme';

/** Gives the lines `ids` to a speaker. `speaker` is the one that a single line has now. */
export function SaidBySheet({ ids, speaker, people, onClose }) {
  const { t } = useTranslation('transcript');
  const { jobId, view } = useDesk();
  const options = people.map(person => ({
    value: person.id,
    title: speakerName(person),
    icon: UserRound,
    tone: speakerTone(person.number),
  }));
  if (people.length < MAX_SPEAKERS) {
    options.push({
      value: NEW_SPEAKER,
      title: t('newSpeaker'),
      icon: UserRoundPlus,
      tone: 'neutral',
    });
  }
  const give = async speakerId => {
    await giveLines(jobId, ids, speakerId);
    view.setState({ picked: null });
  };
  return (
    <OptionSheet
      title={t('whoSaid', { count: ids.length })}
      options={options}
      selected={speaker?.id}
      onSelect={speakerId => inBackground(() => give(speakerId))}
      onClose={onClose}
    />
  );
}
