import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { blankLine } from '../../../core/studio/captionEdits';
import { settledTime } from '../../../core/studio/layout';
import { useIsTablet } from '../../hooks/useIsTablet';
import { toast } from '../../stores/dialogs';
import {
  layerOrFirst,
  pause,
  redo,
  saveProject,
  seek,
  undo,
  useEditor,
} from '../../stores/editor';
import { themedStyles } from '../../theme';
import {
  Button,
  Chip,
  ErrorNotice,
  IconButton,
  Page,
  Row,
} from '../../components/common';
import { ClipSheet } from './ClipSheet';
import { ExportSheet } from './ExportSheet';
import { LayerPanel } from './LayerPanel';
import { LineList } from './LineList';
import { LineSheet } from './LineSheet';
import { Preview } from './Preview';
import { StylePanel } from './StylePanel';
import { Timeline } from './Timeline';
import { Tools } from './Tools';
import { Transport } from './Transport';

const PREVIEW_SHARE = 0.32;
// Below this height a tablet's layout keeps the timeline in the scrolling column.
const TALL = 700;

/** The open sheet, and the ways to open one. */
function useSheets() {
  const { t } = useTranslation('studio');
  const [sheet, setSheet] = useState(null);
  const open = (Kind, props) => {
    pause();
    setSheet(<Kind {...props} onClose={() => setSheet(null)} />);
  };
  const current = () => {
    const { project, layerId, time } = useEditor.getState();
    return { project, time, layer: layerOrFirst(project, layerId) };
  };
  return {
    sheet,
    openExport: () => open(ExportSheet),
    openClip: (kind, clipId) => open(ClipSheet, { kind, clipId }),
    openLine(placed) {
      const line = current().layer.lines.find(({ id }) => id === placed.id);
      seek(settledTime(placed));
      open(LineSheet, { line, placed });
    },
    addLine() {
      const { project, layer, time } = current();
      const blank = blankLine(project, layer, time);
      if (blank) {
        seek(settledTime(blank.placed));
        open(LineSheet, blank);
      } else {
        toast(t('noRoom'));
      }
    },
  };
}

function HeaderActions({ onExport }) {
  const { t } = useTranslation('studio');
  const canUndo = useEditor(state => state.past.length > 0);
  const canRedo = useEditor(state => state.future.length > 0);
  return (
    <>
      <IconButton
        icon={Undo}
        label={t('undo')}
        disabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        icon={Redo}
        label={t('redo')}
        disabled={!canRedo}
        onPress={redo}
      />
      <Button title={t('export')} onPress={onExport} />
    </>
  );
}

/** One panel at a time, chosen by chips. */
function PanelTabs({ panels, onTurn }) {
  const { t } = useTranslation('studio');
  const styles = useStyles();
  const [shown, setShown] = useState('lines');
  return (
    <>
      <Row role="radiogroup">
        {Object.keys(panels).map(name => (
          <Chip
            key={name}
            title={t(`panels.${name}`)}
            selected={name === shown}
            style={styles.fill}
            onPress={() => {
              setShown(name);
              onTurn();
            }}
          />
        ))}
      </Row>
      {panels[shown]}
    </>
  );
}

export function Editor() {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { height } = useWindowDimensions();
  const title = useEditor(state => state.project.title);
  const saveError = useEditor(state => state.saveError);
  const { sheet, openExport, openClip, openLine, addLine } = useSheets();
  const timeline = <Timeline onOpenClip={openClip} onOpenLine={openLine} />;
  const isTimelineFixed = isTablet && height >= TALL;
  const controls = useRef(null);
  const panelsTop = useRef(0);
  // The panels start below the fold. The next frame has the new one's height.
  const showPanel = () =>
    requestAnimationFrame(() =>
      controls.current?.scrollTo({ y: panelsTop.current }),
    );
  const panels = {
    lines: <LineList onOpenLine={openLine} onAddLine={addLine} />,
    style: <StylePanel />,
    layers: <LayerPanel onAdded={addLine} />,
  };
  return (
    <Page
      wide
      scroll={false}
      title={title}
      actions={<HeaderActions onExport={openExport} />}
    >
      <View style={[styles.fill, isTablet && styles.sideBySide]}>
        <View style={isTablet && styles.stage}>
          <Preview
            style={isTablet ? styles.fill : { height: height * PREVIEW_SHARE }}
          />
          <Transport />
          {isTimelineFixed && <View style={styles.content}>{timeline}</View>}
        </View>
        <ScrollView
          ref={controls}
          style={styles.controls}
          contentContainerStyle={styles.content}
        >
          <View
            style={styles.stack}
            onLayout={({ nativeEvent: { layout } }) =>
              (panelsTop.current = layout.y + layout.height)
            }
          >
            <ErrorNotice error={saveError} onRetry={saveProject} />
            <Tools onOpenClip={openClip} />
            {!isTimelineFixed && timeline}
          </View>
          {isTimelineFixed ? (
            <>
              {panels.lines}
              {panels.style}
              {panels.layers}
            </>
          ) : (
            <PanelTabs panels={panels} onTurn={showPanel} />
          )}
        </ScrollView>
      </View>
      {sheet}
    </Page>
  );
}

const useStyles = themedStyles(({ color, space }) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  stage: { flex: 4, borderRightWidth: 1, borderColor: color.border },
  controls: { flexGrow: 3, flexBasis: 0 },
  stack: { gap: space.md },
  content: { gap: space.md, padding: space.lg },
}));
