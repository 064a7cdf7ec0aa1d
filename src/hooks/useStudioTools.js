import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { isCancelled } from '../../core/failures';
import { changeLayer } from '../../core/studio/captionEdits';
import { hasEditedMusic, replaceMusic } from '../../core/studio/clipEdits';
import { proposeHighlights } from '../../core/studio/highlights';
import { bedFor } from '../../core/studio/music';
import { designStyle } from '../../core/studio/styleDesign';
import { translate } from '../i18n';
import { measurePower, sampleFrames } from '../services/studio/analysis';
import {
  exportSubtitles,
  inspectSource,
  renderVideo,
  shareVideo,
} from '../services/studio/exporting';
import { bedClip, pickedMusicClip } from '../services/studio/projectMedia';
import { confirm } from '../stores/dialogs';
import { editIfOpen } from '../stores/editor';

/** A mutation whose `work(input, signal)` stops on `cancel` or on leaving. */
function useCancellable(work, options) {
  const running = useRef(null);
  const mutation = useMutation({
    mutationFn(input) {
      running.current = new AbortController();
      return work(input, running.current.signal);
    },
    ...options,
  });
  useEffect(() => () => running.current?.abort(), []);
  const { error } = mutation;
  return {
    ...mutation,
    error: error && !isCancelled(error) ? error : null,
    cancel: () => running.current?.abort(),
  };
}

const useMeasurement = (queryKey, measure) =>
  useQuery({
    queryKey,
    queryFn: ({ signal }) => measure(signal),
    staleTime: Infinity,
    structuralSharing: false,
  });

/** `mutate(layerId)` restyles that layer; `onDesigned` gets the reason. */
export const useStyleDesign = (project, onDesigned) =>
  useCancellable(
    async (layerId, signal) => {
      const design = designStyle(
        await sampleFrames(project, signal),
        project,
        layerId,
      );
      editIfOpen(project.id, current =>
        changeLayer(current, layerId, design.style),
      );
      return design;
    },
    { onSuccess: onDesigned },
  );

export const useSuggestedBed = project =>
  useMeasurement(['suggestedBed', project.tracks.video], async signal =>
    bedFor(await sampleFrames(project, signal)),
  );

const mayReplaceMusic = project =>
  !hasEditedMusic(project) ||
  confirm({
    title: translate('studio:replaceMusic'),
    message: translate('studio:replaceMusicDetail'),
    confirmLabel: translate('studio:replace'),
  });

/** `mutate(bedName)`, or `mutate(null)` for the person's own file. */
export const useAddMusic = (project, onAdded) =>
  useCancellable(async (bed, signal) => {
    if (!(await mayReplaceMusic(project))) {
      return;
    }
    const clip = await (bed
      ? bedClip(project, bed, signal)
      : pickedMusicClip(project));
    if (clip) {
      editIfOpen(project.id, current => replaceMusic(current, clip));
      onAdded();
    }
  });

export function useHighlights(project, targetSec) {
  const power = useMeasurement(['soundPower', project.id], signal =>
    measurePower(project, signal),
  );
  return useMemo(() => {
    try {
      return power.data
        ? { passages: proposeHighlights(project, power.data, targetSec) }
        : { error: power.error };
    } catch (error) {
      return { error };
    }
  }, [project, power.data, power.error, targetSec]);
}

export function useExport(project) {
  const [share, setShare] = useState(0);
  const sharing = useMutation({ mutationFn: () => shareVideo(project) });
  const source = useMeasurement(['videoSource', project.id], () =>
    inspectSource(project),
  );
  const video = useCancellable(
    (_, signal) => {
      setShare(0);
      return renderVideo(project, {
        source: source.data,
        signal,
        onProgress: setShare,
      });
    },
    { onSuccess: () => sharing.mutate() },
  );
  const subtitles = useMutation({
    mutationFn: ({ layer, extension }) =>
      exportSubtitles(project, layer, extension),
  });
  return { source, video, share, sharing, subtitles };
}
