import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { correctedTerm } from '../../../core/corrections';
import { MAX_SPEAKERS } from '../../../core/speakers';
import { Button, Chip, Label, PromptSheet, Row } from '../../components/common';
import { copyText } from '../../services/device/clipboard';
import { speakerName } from '../../services/jobs';
import { editLine, NEW_SPEAKER } from '../../services/transcript/edits';
import { inBackground } from '../../services/resume';
import { toast } from '../../stores/dialogs';
import { formatClock } from '../../utils/format';

export function EditLineSheet({ line, speakers, onCorrected, onClose }) {
  const { t } = useTranslation('transcript');
  const [speakerId, setSpeakerId] = useState(line.speakerId);
  const choices = speakers.map(speaker => [speaker.id, speakerName(speaker)]);
  if (speakers.length < MAX_SPEAKERS) {
    choices.push([NEW_SPEAKER, t('newSpeaker')]);
  }
  const save = async text => {
    await editLine(line, { text, speakerId });
    const term = correctedTerm(line.text, text);
    if (term) {
      toast(t('offerTerm', { term }), { actionLabel: t('addTerm') }).then(
        wanted => wanted && onCorrected(term),
      );
    }
  };
  const copy = async () => {
    await copyText(line.text);
    toast(t('copied'));
  };
  return (
    <PromptSheet
      multiline
      title={t('editAt', { time: formatClock(line.start) })}
      label={t('lineText')}
      hint={t('emptyRemoves')}
      initial={line.text}
      maxLength={2000}
      onSave={save}
      onClose={onClose}
    >
      <Label kind="tag" color="muted">
        {t('saidBy')}
      </Label>
      <Row wrap role="radiogroup">
        {choices.map(([id, name]) => (
          <Chip
            key={id}
            title={name}
            selected={id === speakerId}
            onPress={() => setSpeakerId(id)}
          />
        ))}
      </Row>
      <Button
        kind="quiet"
        icon={Copy}
        title={t('copyLine')}
        onPress={() => inBackground(copy)}
      />
    </PromptSheet>
  );
}
