import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { jobPrice } from '../../core/prices';
import { translate } from '../i18n';
import { inBackground } from '../services/runner';
import {
  captionsKind,
  fillCaptions,
  forgetCaptions,
  readWantedCaptions,
  wantCaptions,
} from '../services/studio/autoCaptions';
import {
  assertCanTranscribe,
  findTranscript,
  startTranscript,
} from '../services/studio/transcripts';
import { confirm } from '../stores/dialogs';
import { layerOrFirst, useEditor } from '../stores/editor';
import { useAction } from './useAction';
import { useJob } from './useJob';
import { useLocalQuery } from './useLocalQuery';
import { useWork } from './useWork';

const mayReplace = layer =>
  layer.lines.length === 0 ||
  confirm({
    title: translate('studio:replaceLines'),
    message: translate('studio:replaceLinesDetail'),
    confirmLabel: translate('studio:replace'),
  });

async function request(t) {
  const { project, layerId } = useEditor.getState();
  const layer = layerOrFirst(project, layerId);
  if (!(await mayReplace(layer))) {
    return;
  }
  if (!(await findTranscript(project))) {
    assertCanTranscribe(project);
    const price = t('credits', { count: jobPrice(project.video.durationSec) });
    const agreed = await confirm({
      title: t('transcribeFor', { price }),
      message: t('transcribeDetail'),
      confirmLabel: t('transcribe'),
    });
    if (!agreed) {
      return;
    }
    await startTranscript(project);
  }
  await wantCaptions(project.id, layer);
}

/** Lines were typed while the transcript was on its way. */
async function askAgain() {
  const { project } = useEditor.getState();
  const { layerId } = await readWantedCaptions(project.id);
  const layer = layerOrFirst(project, layerId);
  await ((await mayReplace(layer))
    ? wantCaptions(project.id, layer)
    : forgetCaptions(project.id));
}

/**
 * Fills the selected layer from the video's transcript, asking before paying
 * for one. `job` is set while the transcript is still on its way.
 */
export function useAutoCaption(projectId) {
  const { t } = useTranslation('studio');
  const wish = useLocalQuery({
    key: ['wantedCaptions', projectId],
    tables: ['projects', 'jobs'],
    read: () => readWantedCaptions(projectId),
  }).data;
  const job = useJob(wish?.jobId);
  const filling = useWork(captionsKind.name, projectId);
  const asking = useAction(() => request(t));
  const mustAsk = filling?.error?.code === 'lines_changed';
  useEffect(() => {
    if (mustAsk) {
      inBackground(askAgain);
    }
  }, [mustAsk]);
  return {
    start: () => asking.run(),
    takeWhatIsReady: () => inBackground(() => fillCaptions(projectId)),
    job: wish && job?.status !== 'done' ? job : null,
    busy: asking.busy || filling?.state === 'running',
    error: asking.error ?? (mustAsk ? null : filling?.error),
  };
}
