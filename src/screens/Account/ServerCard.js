import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  Label,
  Pill,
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
      {!error &&
        Object.entries(health?.engines ?? {}).map(([name, engine]) => (
          <Engine key={name} name={name} {...engine} />
        ))}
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
}) {
  const { t } = useTranslation('account');
  const state =
    (onFirstUse && !progress && 'idle') ||
    (ready && 'ready') ||
    (progress && 'loading') ||
    (problem && 'faulty') ||
    'loading';
  const notes = [
    model && (onFirstUse ? t('willTry', { model }) : model),
    speakerModel && t('speakerModel', { model: speakerModel }),
    problem,
    ...skipped.map(({ id, why }) => t('skipped', { id, why })),
  ];
  return (
    <View>
      <Row spread>
        <Label kind="strong">{t(`engines.${name}`)}</Label>
        <Pill title={t(`engineStates.${state}`)} tone={TONES[state]} />
      </Row>
      {notes.filter(Boolean).map(note => (
        <Label key={note} kind="small" color="muted">
          {note}
        </Label>
      ))}
    </View>
  );
}
