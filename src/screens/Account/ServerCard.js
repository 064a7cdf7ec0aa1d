import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  Label,
  Pill,
  ProgressBar,
  PromptSheet,
  Row,
} from '../../components/common';
import { useHealth } from '../../hooks/useHealth';
import { changeServer } from '../../services/account/server';
import { useSession } from '../../stores/session';

export function ServerCard() {
  const { t } = useTranslation('account');
  const serverUrl = useSession(session => session.serverUrl);
  const { data: health, error, refetch } = useHealth();
  const [changing, setChanging] = useState(false);
  const [detailed, setDetailed] = useState(false);
  const engines = Object.entries((!error && health?.engines) || {});
  return (
    <Card title={t('server')}>
      <Label color="muted" selectable>
        {serverUrl || t('errors.no_server')}
      </Label>
      <Button
        kind={serverUrl ? 'quiet' : 'filled'}
        title={t('changeServer')}
        onPress={() => setChanging(true)}
      />
      <ErrorNotice error={error} onRetry={refetch} />
      {engines.map(([name, engine]) => (
        <Engine key={name} {...engine} name={name} detailed={detailed} />
      ))}
      {engines.length > 0 && (
        <Button
          kind="quiet"
          title={t(detailed ? 'hideModels' : 'showModels')}
          onPress={() => setDetailed(!detailed)}
        />
      )}
      {changing && (
        <PromptSheet
          required
          title={t('server')}
          label={t('serverAddress')}
          hint={t('serverHint')}
          placeholder="https://speech.example.com"
          initial={serverUrl}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSave={changeServer}
          onClose={() => setChanging(false)}
        />
      )}
    </Card>
  );
}

const TONES = {
  ready: 'success',
  loading: 'waiting',
  faulty: 'danger',
  idle: 'neutral',
};

function Engine({
  name,
  ready,
  onFirstUse,
  model,
  speakerModel,
  problem,
  progress,
  skipped = [],
  detailed,
}) {
  const { t } = useTranslation('account');
  const state =
    (onFirstUse && !progress && 'idle') ||
    (ready && 'ready') ||
    (progress && 'loading') ||
    (problem && 'faulty') ||
    'loading';
  const details = [
    model && (onFirstUse ? t('willTry', { model }) : model),
    speakerModel && t('speakerModel', { model: speakerModel }),
    ...skipped.map(({ id }) => t('skipped', { id })),
  ];
  return (
    <View style={styles.engine}>
      <Row spread>
        <Label kind="strong">{t(`engines.${name}`)}</Label>
        <Pill title={t(`engineStates.${state}`)} tone={TONES[state]} />
      </Row>
      {progress && (
        <ProgressBar
          share={progress.doneBytes / progress.totalBytes}
          label={t('engineStates.loading')}
        />
      )}
      {[problem && t('engineProblem'), ...(detailed ? details : [])]
        .filter(Boolean)
        .map(note => (
          <Label key={note} kind="small" color="muted">
            {note}
          </Label>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ engine: { gap: 4 } });
