import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  gainOf,
  loudestGain,
  musicLevelAt,
  speechSpans,
} from '../../../core/studio/levels';
import { clipEnd, videoClipAt } from '../../../core/studio/timeline';
import { useMediaUri } from '../../hooks/useMediaUri';
import { usePreviewPlayer } from '../../hooks/usePreviewPlayer';
import { MediaView } from '../../services/device/MediaView';
import { toast } from '../../stores/dialogs';
import { useEditor, useProject } from '../../stores/editor';
import { themedStyles } from '../../theme';
import { Label } from '../../components/common';
import { CaptionOverlay } from './CaptionOverlay';

/** Plays a voice or music clip while the playhead is over it. */
function SoundClip({ clip, volumeAt }) {
  const { t } = useTranslation('studio');
  const player = useRef(null);
  const uri = useMediaUri(clip.src);
  const [isLoaded, setLoaded] = useState(false);
  const seeks = useEditor(state => state.seeks);
  const volume = useEditor(({ time }) => volumeAt(time));
  const sounding = useEditor(
    ({ playing, time }) => playing && time >= clip.at && time < clipEnd(clip),
  );
  useEffect(() => {
    if (sounding && isLoaded) {
      player.current.seek(clip.in + useEditor.getState().time - clip.at);
    }
  }, [sounding, isLoaded, seeks, clip]);
  return (
    uri && (
      <MediaView
        ref={player}
        uri={uri}
        paused={!sounding}
        volume={volume}
        // Or Android would pause the video to let this play.
        disableFocus
        onLoad={() => setLoaded(true)}
        onError={() => toast(t('cannotPreview'))}
      />
    )
  );
}

function Sounds({ project }) {
  const spans = useMemo(() => speechSpans(project), [project]);
  const { voice, music } = project.tracks;
  return [...voice, ...music].map(clip => {
    const gain = gainOf(clip) / loudestGain(project);
    const volumeAt = music.includes(clip)
      ? time => gain * musicLevelAt(project, spans, clip, time)
      : () => gain;
    return <SoundClip key={clip.id} clip={clip} volumeAt={volumeAt} />;
  });
}

function Picture({ project, size }) {
  const { t } = useTranslation('studio');
  const uri = useMediaUri(project.videoPath);
  const player = usePreviewPlayer();
  const [failed, setFailed] = useState(false);
  const gain = useEditor(({ time }) => gainOf(videoClipAt(project, time)));
  return (
    <>
      {uri && (
        <MediaView
          {...player}
          uri={uri}
          style={size}
          volume={gain / loudestGain(project)}
          onError={() => setFailed(true)}
        />
      )}
      {failed && (
        <Label role="alert" kind="small" color="onVideo" style={FAULT}>
          {t('cannotPreview')}
        </Label>
      )}
    </>
  );
}

export function Preview({ style }) {
  const styles = useStyles();
  const project = useProject();
  const [room, setRoom] = useState(null);
  const { width, height } = project.video;
  const fit = room && Math.min(room.width / width, room.height / height);
  const size = { width: width * fit, height: height * fit };
  return (
    <View
      testID="stage"
      style={[styles.stage, style]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {fit > 0 && (
        <>
          <Picture project={project} size={size} />
          <CaptionOverlay size={size} room={room} />
        </>
      )}
      <Sounds project={project} />
    </View>
  );
}

const FAULT = { position: 'absolute', padding: 20, textAlign: 'center' };

const useStyles = themedStyles(({ color }) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: color.video,
  },
}));
