import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { undrawnCharacters } from '../../../core/studio/glyphs';
import { mainLayer } from '../../../core/studio/project';
import { estimatedBytes } from '../../../core/studio/render';
import { placeLines } from '../../../core/studio/timeline';
import { useExport } from '../../hooks/useStudioTools';
import { megabytes } from '../../services/studio/exporting';
import { confirm } from '../../stores/dialogs';
import { useProject } from '../../stores/editor';
import {
  Button,
  Card,
  Chip,
  ErrorNotice,
  Label,
  Notice,
  ProgressBar,
  Row,
  Sheet,
} from '../../components/common';
import { layerName } from './LayerPanel';

function VideoExport({ project, source, video, share, sharing }) {
  const { t } = useTranslation('studio');
  const size = megabytes(estimatedBytes(project));
  const characters = useMemo(
    () => undrawnCharacters(project).join(' '),
    [project],
  );
  return (
    <Card title={t('exportVideo')}>
      <Label color="muted">
        {t('videoDetail', { ...project.video, size })}
      </Label>
      {characters !== '' && (
        <Notice tone="waiting" message={t('undrawn', { characters })} />
      )}
      {source.data?.losesColour && (
        <Notice tone="waiting" message={t('losesColour')} />
      )}
      <ErrorNotice error={source.error} onRetry={source.refetch} />
      <ErrorNotice error={video.error ?? sharing.error} />
      {video.isPending && (
        <>
          <ProgressBar share={share} label={t('rendering')} />
          <Label kind="small" color="muted">
            {t('rendering')}
          </Label>
          <Button title={t('cancel')} kind="outline" onPress={video.cancel} />
        </>
      )}
      {video.isSuccess && (
        <>
          <Notice tone="success" message={t('videoReady')} />
          <Button
            title={t('shareVideo')}
            busy={sharing.isPending}
            onPress={() => sharing.mutate()}
          />
        </>
      )}
      {(video.isIdle || video.isError) && (
        <Button
          title={t('exportAs', { format: 'MP4' })}
          busy={source.isPending}
          disabled={!source.data}
          onPress={() => video.mutate()}
        />
      )}
    </Card>
  );
}

function SubtitleExport({ project, subtitles }) {
  const { t } = useTranslation('studio');
  const [layer, setLayer] = useState(mainLayer(project));
  const count = placeLines(project, layer).length;
  return (
    <Card title={t('exportSubtitles')}>
      {project.layers.length > 1 && (
        <Row wrap role="radiogroup" aria-label={t('panels.layers')}>
          {project.layers.map(other => (
            <Chip
              key={other.id}
              title={layerName(t, other)}
              selected={other.id === layer.id}
              onPress={() => setLayer(other)}
            />
          ))}
        </Row>
      )}
      <Label color="muted">
        {count > 0 ? t('subtitlesDetail', { count }) : t('noLines')}
      </Label>
      <ErrorNotice error={subtitles.error} />
      <Row>
        {['srt', 'vtt'].map(extension => (
          <Button
            key={extension}
            title={t('exportAs', { format: extension.toUpperCase() })}
            kind="outline"
            disabled={count === 0}
            style={styles.half}
            onPress={() => subtitles.mutate({ layer, extension })}
          />
        ))}
      </Row>
    </Card>
  );
}

export function ExportSheet({ onClose }) {
  const { t } = useTranslation('studio');
  const project = useProject();
  const { subtitles, ...rendering } = useExport(project);
  async function close() {
    const question = {
      title: t('stopExport'),
      confirmLabel: t('stop'),
      danger: true,
    };
    if (!rendering.video.isPending || (await confirm(question))) {
      onClose();
    }
  }
  return (
    <Sheet title={t('export')} onClose={close}>
      <VideoExport project={project} {...rendering} />
      <SubtitleExport project={project} subtitles={subtitles} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
