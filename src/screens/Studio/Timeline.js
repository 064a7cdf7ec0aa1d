import Captions from 'lucide-react-native/icons/captions';
import Film from 'lucide-react-native/icons/film';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { oneRow } from '../../../core/captions/words';
import { clipEnd, durationOf, placeLines } from '../../../core/studio/timeline';
import { useEditor, useProject, useSelectedLayer } from '../../stores/editor';
import { themedStyles, useTheme } from '../../theme';
import { Card, Label, Row } from '../../components/common';
import { Lane } from './Lane';
import { preciseClock } from './preciseClock';

const LONGEST_PAGE_SEC = 20;
const ICON_SIZE = 18;
const TRACKS = {
  video: { icon: Film, tone: 'info' },
  captions: { icon: Captions, tone: 'orange' },
  voice: { icon: Mic, tone: 'violet' },
  music: { icon: Music, tone: 'teal' },
};

const percent = (page, seconds) =>
  `${(100 * seconds) / (page.end - page.start)}%`;

function Playhead({ page }) {
  const styles = useStyles();
  const { color } = useTheme();
  const x = useEditor(({ time }) => percent(page, time - page.start));
  return (
    <View aria-hidden style={styles.playhead}>
      <Svg width="100%" height="100%">
        <Line
          x1={x}
          x2={x}
          y1={0}
          y2="100%"
          stroke={color.text}
          strokeWidth={2}
        />
        <Circle cx={x} cy={4} r={4} fill={color.text} />
      </Svg>
    </View>
  );
}

function Track({ kind, blocks, page }) {
  const { t } = useTranslation('studio');
  const { icon: Icon, tone } = TRACKS[kind];
  const ink = useTheme().tone[tone].text;
  return (
    <Row>
      <Icon size={ICON_SIZE} color={ink} strokeWidth={1.8} />
      <Lane name={t(`tracks.${kind}`)} {...{ tone, blocks, page }} />
    </Row>
  );
}

/** The four tracks, a page of up to 20 s at a time, following the playhead. */
export function Timeline({ onOpenClip, onOpenLine }) {
  const styles = useStyles();
  const project = useProject();
  const layer = useSelectedLayer();
  const lines = useMemo(() => placeLines(project, layer), [project, layer]);
  const duration = durationOf(project);
  const pages = Math.ceil(duration / LONGEST_PAGE_SEC);
  const pageSec = duration / pages;
  const number = useEditor(({ time }) =>
    Math.min(pages - 1, Math.floor(time / pageSec)),
  );
  const page = { start: number * pageSec, end: (number + 1) * pageSec };
  const blocksOf = kind =>
    kind === 'captions'
      ? lines.map(line => ({
          ...line,
          title: oneRow(line.text),
          onPress: () => onOpenLine(line),
        }))
      : project.tracks[kind].map(clip => ({
          id: clip.id,
          start: clip.at,
          end: clipEnd(clip),
          title: clip.title || project.title,
          onPress: () => onOpenClip(kind, clip.id),
        }));
  return (
    <Card style={styles.card}>
      <Row spread style={styles.ruler}>
        {[page.start, (page.start + page.end) / 2, page.end].map(time => (
          <Label key={time} kind="tag" color="muted">
            {preciseClock(time)}
          </Label>
        ))}
      </Row>
      <View style={styles.tracks}>
        {Object.keys(TRACKS).map(kind => (
          <Track key={kind} kind={kind} blocks={blocksOf(kind)} page={page} />
        ))}
        <Playhead page={page} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.xs, padding: space.md },
  ruler: { marginLeft: ICON_SIZE + space.sm },
  tracks: { gap: 2 },
  playhead: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: ICON_SIZE + space.sm,
    pointerEvents: 'none',
  },
}));
