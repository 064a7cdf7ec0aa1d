import { useEffect, useRef, useState } from 'react';
import { clipEnd, sourceTimeAt, videoClipAt } from '../../core/studio/timeline';
import { followPlayer, pause, play, seek, useEditor } from '../stores/editor';

// A phone's player reports its old position for a moment after a seek.
const STALE = { reports: 10, sec: 0.5 };

function leaveClip(project, clip) {
  const clips = project.tracks.video;
  const next = clips[clips.indexOf(clip) + 1];
  (next?.in === clip.out ? followPlayer : seek)(clipEnd(clip));
  if (!next) {
    pause();
  }
  return Boolean(next);
}

/** Props that make one `MediaView` of the source video play the cut. */
export function usePreviewPlayer() {
  const ref = useRef(null);
  const doubts = useRef(0);
  const isBetweenClips = useRef(false);
  const [isLoaded, setLoaded] = useState(false);
  const clips = useEditor(state => state.project.tracks.video);
  const seeks = useEditor(state => state.seeks);
  const playing = useEditor(state => state.playing);
  useEffect(() => {
    const { project, time } = useEditor.getState();
    if (isLoaded) {
      doubts.current = STALE.reports;
      ref.current.seek(sourceTimeAt(project, time));
    }
  }, [isLoaded, clips, seeks]);

  function onProgress(seconds) {
    const { project, time } = useEditor.getState();
    const isFar = Math.abs(seconds - sourceTimeAt(project, time)) > STALE.sec;
    doubts.current = isFar ? doubts.current - 1 : 0;
    if (!playing || doubts.current > 0) {
      return;
    }
    const clip = videoClipAt(project, time);
    isBetweenClips.current = seconds >= clip.out;
    if (isBetweenClips.current) {
      leaveClip(project, clip);
    } else {
      followPlayer(clip.at + Math.max(0, seconds - clip.in));
    }
  }

  // At the source's end the player stops itself, though other clips may follow.
  function onEnd() {
    if (!playing) {
      return;
    }
    const { project, time } = useEditor.getState();
    pause();
    if (isBetweenClips.current) {
      // Its last position came first, and has already moved the playhead on.
      isBetweenClips.current = false;
      seek(time);
    } else if (!leaveClip(project, videoClipAt(project, time))) {
      return;
    }
    requestAnimationFrame(play);
  }

  const onLoad = () => setLoaded(true);
  return { ref, paused: !playing, onLoad, onProgress, onEnd };
}
