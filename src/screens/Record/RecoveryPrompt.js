import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Label, Sheet } from '../../components/common';
import { useRecovery } from '../../hooks/useRecording';
import { confirm } from '../../stores/dialogs';

/** Offers a recording that has no stop marker. Once closed, it asks again at the next launch. */
export function RecoveryPrompt() {
  const { t } = useTranslation('record', { keyPrefix: 'recovery' });
  const navigation = useNavigation();
  const [postponed, setPostponed] = useState(false);
  const { recording, recover, discard, busy, error } = useRecovery({
    onSaved: jobId =>
      navigation.navigate('Home', { screen: 'Transcript', params: { jobId } }),
  });
  if (!recording || postponed) {
    return null;
  }

  async function askToDiscard() {
    const agreed = await confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      danger: true,
    });
    if (agreed) {
      discard();
    }
  }

  return (
    <Sheet title={t('title')} onClose={() => setPostponed(true)}>
      <Label>{t('message', { title: recording.title })}</Label>
      <ErrorNotice error={error} />
      <Button title={t('recover')} busy={busy} onPress={recover} />
      <Button
        title={t('discard')}
        kind="quiet"
        disabled={busy}
        onPress={askToDiscard}
      />
    </Sheet>
  );
}
