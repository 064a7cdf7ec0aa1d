import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../core/failures';
import { jobPrice } from '../../core/prices';
import { captionLayer } from '../../core/studio/captionEdits';
import { newId } from '../services/device/ids';
import {
  assertCanTranscribe,
  findTranscript,
  startTranscript,
  transcriptWords,
} from '../services/studio/transcripts';
import { confirm } from '../stores/dialogs';
import {
  awaitCaptions,
  editIfOpen,
  layerOrFirst,
  useEditor,
} from '../stores/editor';
import { useJob } from './useJob';
import { useProjectLink } from './useProjects';

async function request(t) {
  const { project, layerId } = useEditor.getState();
  const layer = layerOrFirst(project, layerId);
  const replace = {
    title: t('replaceLines'),
    message: t('replaceLinesDetail'),
    confirmLabel: t('replace'),
  };
  if (layer.lines.length > 0 && !(await confirm(replace))) {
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
  awaitCaptions(project.id, layer.id);
}

async function fillLayer(jobId) {
  const { project, captioningLayerId } = useEditor.getState();
  awaitCaptions(project.id, null);
  const words = await transcriptWords(jobId);
  if (words.length === 0) {
    throw new Failure('studio_no_speech');
  }
  editIfOpen(project.id, current => {
    const layer = layerOrFirst(current, captioningLayerId);
    return captionLayer(current, layer.id, words, newId);
  });
}

/**
 * Fills the selected layer from the video's transcript, asking before paying
 * for one. `job` is set while the transcript is still on its way.
 */
export function useAutoCaption(projectId) {
  const { t } = useTranslation('studio');
  const isWaiting = useEditor(state => state.captioningLayerId !== null);
  const job = useJob(useProjectLink(projectId)?.jobId);
  const asking = useMutation({ mutationFn: () => request(t) });
  const { mutate: fill, ...filling } = useMutation({ mutationFn: fillLayer });
  const readyId = isWaiting && job?.status === 'done' ? job.id : null;
  useEffect(() => {
    if (readyId) {
      fill(readyId);
    }
  }, [readyId, fill]);
  return {
    start() {
      filling.reset();
      asking.mutate();
    },
    takeWhatIsReady: () => fill(job.id),
    job: isWaiting && !readyId ? job : null,
    busy: asking.isPending || filling.isPending,
    error: asking.error ?? filling.error,
  };
}
