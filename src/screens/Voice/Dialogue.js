import { useTranslation } from 'react-i18next';
import { findVoice } from '../../../core/voices';
import { Button, Card, Label, Notice } from '../../components/common';
import { themedStyles } from '../../theme';
import { VoicePicker } from './VoicePicker';

export function DialogueOffer({ dialogue: { names, accept } }) {
  const { t } = useTranslation('voice');
  return (
    <Notice
      role="status"
      message={t('looksLikeDialogue', { names: names.join(t('between')) })}
    >
      <Button title={t('giveVoices')} onPress={accept} />
    </Notice>
  );
}

/** Each person's voice. Children come last: the voice of lines before the first name. */
export function DialogueCard({
  dialogue: { roles, recast, decline },
  children,
}) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const isShared = new Set(roles.map(role => role.voiceId)).size < roles.length;
  return (
    <Card title={t('dialogue')} style={styles.card}>
      <Label kind="small" color="muted">
        {t(isShared ? 'sharedVoices' : 'namesUnspoken')}
      </Label>
      {roles.map(({ name, voiceId }) => (
        <VoicePicker
          key={name}
          speaker={name}
          voice={findVoice(voiceId)}
          onSelect={id => recast(name, id)}
        />
      ))}
      {children}
      <Button kind="quiet" title={t('oneVoice')} onPress={decline} />
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({ card: { gap: space.sm } }));
