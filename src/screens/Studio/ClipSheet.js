import { useTranslation } from 'react-i18next';
import {
  canSplit,
  clipLimits,
  removeClip,
  reorderClip,
  setClip,
  splitClip,
} from '../../../core/studio/clipEdits';
import { GAIN_DB } from '../../../core/studio/levels';
import { newId } from '../../services/device/ids';
import { edit, useEditor, useProject } from '../../stores/editor';
import { Button, Row, Sheet } from '../../components/common';
import { SliderRow } from './SliderRow';
import { TimeField } from './TimeField';

export function ClipSheet({ kind, clipId, onClose }) {
  const { t } = useTranslation('studio');
  const project = useProject();
  const time = useEditor(state => state.time);
  const clips = project.tracks[kind];
  const index = clips.findIndex(({ id }) => id === clipId);
  const clip = clips[index];
  if (!clip) {
    return null;
  }
  const isVideo = kind === 'video';
  const set = name => value =>
    edit(
      current => setClip(current, kind, clipId, name, value),
      `${clipId}:${name}`,
    );
  const action = (name, change, allowed) => (
    <Button
      title={t(`clip.${name}`)}
      kind="quiet"
      disabled={!allowed}
      onPress={() => {
        onClose();
        edit(change);
      }}
    />
  );
  const move = (name, step) =>
    action(name, now => reorderClip(now, clipId, step), clips[index + step]);
  return (
    <Sheet
      title={t(`tracks.${kind}`)}
      onClose={onClose}
      footer={<Button title={t('done')} onPress={onClose} />}
    >
      <Row wrap>
        {['in', 'out', ...(isVideo ? [] : ['at'])].map(name => (
          <TimeField
            key={name}
            label={t(`clip.${name}`)}
            value={clip[name]}
            limits={clipLimits(project, clip)[name]}
            onChange={set(name)}
          />
        ))}
      </Row>
      <SliderRow
        label={t('clip.gain')}
        value={clip.gainDb}
        min={GAIN_DB.muted}
        max={GAIN_DB.max}
        step={1}
        format={db => (db === GAIN_DB.muted ? t('clip.muted') : `${db} dB`)}
        onCommit={set('gainDb')}
      />
      <Row wrap>
        {isVideo && move('moveEarlier', -1)}
        {isVideo && move('moveLater', 1)}
        {action(
          'split',
          now => splitClip(now, kind, clipId, time, newId),
          canSplit(clip, time),
        )}
        {action(
          'remove',
          now => removeClip(now, kind, clipId),
          !isVideo || clips.length > 1,
        )}
      </Row>
    </Sheet>
  );
}
