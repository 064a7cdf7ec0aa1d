import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { keepPassages } from '../../../core/studio/clipEdits';
import { TARGET_SEC } from '../../../core/studio/highlights';
import { clamp } from '../../../core/studio/project';
import { useHighlights } from '../../hooks/useStudioTools';
import { newId } from '../../services/device/ids';
import { edit, seek, useProject } from '../../stores/editor';
import { formatClock } from '../../utils/format';
import {
  Button,
  ErrorNotice,
  Label,
  Sheet,
  Working,
} from '../../components/common';
import { preciseClock, spanText } from './preciseClock';
import { SliderRow } from './SliderRow';

export function HighlightSheet({ onClose }) {
  const { t } = useTranslation('studio');
  const project = useProject();
  const { min } = TARGET_SEC;
  const whole = Math.floor(project.video.durationSec);
  const max = clamp(whole, min + 1, TARGET_SEC.max);
  const [target, setTarget] = useState(clamp(Math.round(whole / 2), min, 30));
  const { passages, error } = useHighlights(project, target);
  const total = passages?.reduce((sum, { start, end }) => sum + end - start, 0);
  function cut() {
    edit(current => keepPassages(current, passages, newId));
    seek(0);
    onClose();
  }
  return (
    <Sheet title={t('tools.highlight')} onClose={onClose}>
      <SliderRow
        label={t('targetLength')}
        value={target}
        {...{ min, max }}
        step={1}
        format={formatClock}
        onCommit={setTarget}
      />
      <ErrorNotice error={error} />
      {!passages && !error && <Working message={t('findingHighlights')} />}
      {passages && (
        <Button
          title={t('cutTo', { length: preciseClock(total) })}
          onPress={cut}
        />
      )}
      {passages?.map(passage => (
        <View key={passage.start}>
          <Label kind="tag" color="muted">
            {spanText(passage)}
          </Label>
          <Label numberOfLines={3}>{passage.text || t('loudPassage')}</Label>
        </View>
      ))}
    </Sheet>
  );
}
