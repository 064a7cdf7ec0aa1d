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
import { Card, Label, Row, Touchable } from '../common';
import { preciseClock, spanText } from './preciseClock';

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
  const styles = useStyles();
  const { icon: Icon, tone } = TRACKS[kind];
  const { text: ink, tint } = useTheme().tone[tone];
  const name = t(`tracks.${kind}`);
  const place = block => {
    const start = Math.max(block.start, page.start);
    return {
      left: percent(page, start - page.start),
      width: percent(page, Math.min(block.end, page.end) - start),
      borderColor: ink,
      backgroundColor: tint,
    };
  };
  return (
    <Row>
      <Icon size={ICON_SIZE} color={ink} strokeWidth={1.8} />
      <View style={styles.lane}>
        {blocks.length === 0 && (
          <Label
            kind="small"
            color="muted"
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Label>
        )}
        {blocks
          .filter(block => block.end > page.start && block.start < page.end)
          .map(block => (
            <Touchable
              key={`${block.id}:${block.start}`}
              aria-label={`${name}, ${spanText(block)}`}
              style={[styles.block, place(block)]}
              onPress={block.onPress}
            >
              <Label kind="tag" color={tone} numberOfLines={1}>
                {block.title}
              </Label>
            </Touchable>
          ))}
      </View>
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

const useStyles = themedStyles(({ color, size, space }) => ({
  card: { gap: space.xs, padding: space.md },
  ruler: { marginLeft: ICON_SIZE + space.sm },
  tracks: { gap: 2 },
  lane: {
    flex: 1,
    height: size.touch,
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: color.quiet,
  },
  name: { paddingHorizontal: space.sm },
  block: {
    position: 'absolute',
    minWidth: 2,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: 6,
  },
  playhead: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: ICON_SIZE + space.sm,
    pointerEvents: 'none',
  },
}));
