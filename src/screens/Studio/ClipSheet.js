import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canSplit,
  changeClip,
  removeClip,
  reorderClip,
  splitClip,
} from '../../../core/studio/clipEdits';
import { checkClip, draftOf } from '../../../core/studio/drafts';
import { GAIN_DB } from '../../../core/studio/levels';
import { newId } from '../../services/device/ids';
import { edit, useEditor, useProject } from '../../stores/editor';
import { Button, Row, Sheet } from '../../components/common';
import { SliderRow } from './SliderRow';
import { TimeFields, mayDiscard } from './TimeFields';

export function ClipSheet({ kind, clipId, onClose }) {
  const { t } = useTranslation('studio');
  const project = useProject();
  const time = useEditor(state => state.time);
  const [typed, setTyped] = useState(null);
  const [wasRefused, setRefused] = useState(false);
  const clips = project.tracks[kind];
  const index = clips.findIndex(({ id }) => id === clipId);
  const clip = clips[index];
  if (!clip) {
    return null;
  }
  const isVideo = kind === 'video';
  const draft =
    typed ?? draftOf(clip, ['in', 'out', ...(isVideo ? [] : ['at'])]);
  const { trim, problems } = checkClip(project, clip, draft);
  const change = (changes, gesture) =>
    edit(now => changeClip(now, kind, clipId, changes), gesture);

  function save() {
    setRefused(Boolean(problems));
    if (typed && trim) {
      change(trim);
    }
    return !problems;
  }

  const action = (name, step, allowed) => (
    <Button
      title={t(`clip.${name}`)}
      kind="quiet"
      disabled={!allowed}
      onPress={() => {
        if (name === 'remove' || save()) {
          onClose();
          edit(step);
        }
      }}
    />
  );
  const move = (name, step) =>
    action(name, now => reorderClip(now, clipId, step), clips[index + step]);
  return (
    <Sheet
      title={t(`tracks.${kind}`)}
      onClose={async () => (save() || (await mayDiscard())) && onClose()}
      footer={<Button title={t('done')} onPress={() => save() && onClose()} />}
    >
      <TimeFields
        labels="clip"
        draft={draft}
        problems={wasRefused && problems}
        onChange={setTyped}
      />
      <SliderRow
        label={t('clip.gain')}
        value={clip.gainDb}
        min={GAIN_DB.muted}
        max={GAIN_DB.max}
        step={1}
        format={db => (db === GAIN_DB.muted ? t('clip.muted') : `${db} dB`)}
        onCommit={gainDb => change({ gainDb }, `${clipId}:gain`)}
      />
      <Row wrap>
        {isVideo && move('moveEarlier', -1)}
        {isVideo && move('moveLater', 1)}
        {action(
          'split',
          now => splitClip(now, kind, clipId, time, newId),
          canSplit({ ...clip, ...trim }, time),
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
