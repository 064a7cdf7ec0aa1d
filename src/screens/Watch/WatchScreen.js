import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Columns,
  ErrorNotice,
  Label,
  OptionSheet,
  Page,
  ProgressBar,
  Row,
  Working,
} from '../../components/common';
import { usePreference } from '../../hooks/usePreference';
import { useLanguageOffer, useVideoChoice } from '../../hooks/useWatch';
import { CaptionedPlayer } from './CaptionedPlayer';
import { VideoChooser } from './VideoChooser';

function LanguageCard({ offer, target, onChoose }) {
  const { t } = useTranslation('watch');
  const [choosing, setChoosing] = useState(false);
  const nameOf = id => t(`languages.${id}`, id);
  const namesOf = ids => ids.map(nameOf).join(t('listSeparator'));
  return (
    <Card>
      <Row spread wrap>
        <Label kind="heading">{t('target')}</Label>
        <Button
          kind="outline"
          icon={Languages}
          title={nameOf(target.id)}
          aria-label={`${t('target')}: ${nameOf(target.id)}`}
          onPress={() => setChoosing(true)}
        />
      </Row>
      <Label kind="small" color="muted">
        {t('understands', { languages: namesOf(target.from) })}
      </Label>
      <Label kind="small" color="muted">
        {t('price')}
      </Label>
      <OptionSheet
        visible={choosing}
        title={t('target')}
        options={offer.targets.map(option => ({
          value: option.id,
          title: nameOf(option.id),
        }))}
        selected={target.id}
        onSelect={onChoose}
        onClose={() => setChoosing(false)}
      />
    </Card>
  );
}

function Watching({ offer, choice }) {
  const { t, i18n } = useTranslation('watch');
  const [preferred, setPreferred] = usePreference('watchTarget');
  const target =
    offer.targets.find(({ id }) => id === preferred) ??
    offer.targets.find(({ id }) => id === i18n.language) ??
    offer.targets[0];
  const { video } = choice;
  return (
    <Columns shares={video ? [5, 2] : [1, 1]}>
      {video ? (
        <>
          <CaptionedPlayer
            video={video}
            target={target.id}
            onReopen={video.link && (() => choice.openLink(video.link))}
          />
          <ErrorNotice error={choice.error} />
        </>
      ) : (
        <VideoChooser choice={choice} />
      )}
      <>
        <LanguageCard offer={offer} target={target} onChoose={setPreferred} />
        {video && (
          <Button kind="outline" title={t('another')} onPress={choice.close} />
        )}
      </>
    </Columns>
  );
}

function Preparing({ progress }) {
  const { t } = useTranslation('watch');
  const words = t(
    progress ? `summary:stages.${progress.stage ?? 'download'}` : 'loading',
  );
  return (
    <Card>
      <Working message={words} />
      {progress && (
        <ProgressBar
          share={progress.doneBytes / progress.totalBytes}
          label={words}
        />
      )}
    </Card>
  );
}

export function WatchScreen() {
  const { t } = useTranslation('watch');
  const { data, error, refetch } = useLanguageOffer();
  const choice = useVideoChoice();
  return (
    <Page wide title={t('title')} showing={Boolean(choice.video)}>
      {data?.targets ? (
        <Watching offer={data} choice={choice} />
      ) : (
        <>
          <ErrorNotice error={error} onRetry={refetch} />
          {!error && <Preparing progress={data?.progress} />}
        </>
      )}
    </Page>
  );
}
