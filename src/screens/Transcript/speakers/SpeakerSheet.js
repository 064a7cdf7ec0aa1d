import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  Label,
  PromptSheet,
  Row,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useDesk } from '../../../hooks/useDesk';
import { speakerName } from '../../../services/transcript/reading';
import {
  mergeSpeakers,
  renameSpeaker,
} from '../../../services/transcript/speakers';
import { speakerTone } from '../../../theme';
import { SmallButton } from '../SmallButton';

/** Names a speaker, or merges them into another. */
export function SpeakerSheet({ speaker, people, onClose }) {
  const { t } = useTranslation('transcript');
  const { jobId, offerUndo } = useDesk();
  const name = speakerName(speaker);
  const others = people.filter(other => other.id !== speaker.id);
  const merge = useAction(async other => {
    await mergeSpeakers(jobId, speaker.id, other.id);
    onClose();
    offerUndo(t('merged', { name, other: speakerName(other) }));
  });
  return (
    <PromptSheet
      selectTextOnFocus
      title={name}
      label={t('speakerName')}
      hint={t('renameHint')}
      initial={speaker.label ?? ''}
      placeholder={name}
      maxLength={40}
      onSave={text => renameSpeaker(speaker.id, text)}
      onClose={onClose}
    >
      {others.length > 0 && (
        <>
          <Label kind="tag" color="muted">
            {t('samePerson')}
          </Label>
          <Row wrap>
            {others.map(other => (
              <SmallButton
                key={other.id}
                title={speakerName(other)}
                aria-label={t('mergeWith', { name: speakerName(other) })}
                tone={speakerTone(other.number)}
                onPress={() => merge.run(other)}
              />
            ))}
          </Row>
        </>
      )}
      <ErrorNotice error={merge.error} />
    </PromptSheet>
  );
}
