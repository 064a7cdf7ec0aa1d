import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { settledTime } from '../../../core/studio/layout';
import { indexAt, placeLines } from '../../../core/studio/timeline';
import {
  seek,
  useEditor,
  useProject,
  useSelectedLayer,
} from '../../stores/editor';
import { themedStyles } from '../../theme';
import {
  Button,
  Card,
  IconButton,
  Label,
  Row,
  Touchable,
} from '../../components/common';
import { spanText } from './preciseClock';

const PAGE_LINES = 6;

/** The selected layer's lines, on the page that holds the playhead. */
export function LineList({ onOpenLine, onAddLine }) {
  const { t } = useTranslation('studio');
  const styles = useStyles();
  const project = useProject();
  const layer = useSelectedLayer();
  const lines = useMemo(() => placeLines(project, layer), [project, layer]);
  const current = useEditor(({ time }) => indexAt(lines, time));
  const first = Math.floor(Math.max(0, current) / PAGE_LINES) * PAGE_LINES;
  const page = lines.slice(first, first + PAGE_LINES);
  const turn = (icon, name, line) => (
    <IconButton
      icon={icon}
      label={t(name)}
      disabled={!line}
      onPress={() => seek(settledTime(line))}
    />
  );
  return (
    <Card title={t('panels.lines')}>
      {lines.length === 0 ? (
        <Label color="muted">{t('noLines')}</Label>
      ) : (
        <View>
          {page.map((line, i) => (
            <Row
              key={line.start}
              style={[styles.line, first + i === current && styles.current]}
            >
              <Touchable
                style={styles.words}
                onPress={() => seek(settledTime(line))}
              >
                <Label kind="tag" color="muted">
                  {spanText(line)}
                </Label>
                <Label>{line.text}</Label>
              </Touchable>
              <IconButton
                icon={Pencil}
                label={t('editLineNumber', { number: first + i + 1 })}
                onPress={() => onOpenLine(line)}
              />
            </Row>
          ))}
        </View>
      )}
      {lines.length > PAGE_LINES && (
        <Row spread>
          {turn(ChevronLeft, 'earlierLines', lines[first - PAGE_LINES])}
          <Label kind="small" color="muted">
            {first + 1}–{first + page.length} / {lines.length}
          </Label>
          {turn(ChevronRight, 'laterLines', lines[first + PAGE_LINES])}
        </Row>
      )}
      <Button
        title={t('addLine')}
        icon={Plus}
        kind="quiet"
        onPress={onAddLine}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  line: { paddingLeft: space.md, borderRadius: radius.control },
  current: { backgroundColor: color.quiet },
  words: { flex: 1, paddingVertical: space.sm },
}));
