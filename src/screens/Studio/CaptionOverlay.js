import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { LAYER_RANGES, changeLayer } from '../../../core/studio/captionEdits';
import { boundsOf, layerTouched } from '../../../core/studio/layout';
import { placeLines, spanAt } from '../../../core/studio/timeline';
import {
  edit,
  selectLayer,
  useEditor,
  useProject,
  useSelectedLayer,
} from '../../stores/editor';
import { useTheme } from '../../theme';
import { CaptionArt } from './CaptionArt';

const [SMALLEST, LARGEST] = LAYER_RANGES.scale;

const poseOf = ({ x, y, scale, rotation }) => ({ x, y, scale, rotation });

function SelectionMark({ frame, layer, line }) {
  const { color } = useTheme();
  const { width, height } = boundsOf(frame, layer, line);
  const stroke = Math.max(frame.width, frame.height) / 250 / layer.scale;
  return (
    <Rect
      testID="selection"
      x={-width / 2}
      y={-height / 2}
      {...{ width, height }}
      fill="none"
      stroke={color.onVideo}
      strokeWidth={stroke}
      strokeDasharray={[3 * stroke, 2 * stroke]}
    />
  );
}

/** `live` is the pose under the fingers, which only the selected layer has. */
function Layer({ project, layer, size, live }) {
  const lines = useMemo(() => placeLines(project, layer), [project, layer]);
  const time = useEditor(state => state.time);
  const isMarked =
    useEditor(state => !state.playing) && live && project.layers.length > 1;
  const line = spanAt(lines, time);
  const stored = poseOf(layer);
  const pose = useAnimatedStyle(() => {
    const { x, y, scale, rotation } = live ? live.value : stored;
    return {
      transform: [
        { translateX: (x - 0.5) * size.width },
        { translateY: (y - 0.5) * size.height },
        { rotate: `${rotation}deg` },
        { scale },
      ],
    };
  });
  const { width, height } = project.video;
  return (
    <Animated.View style={[styles.layer, pose]}>
      {line && (
        <Svg
          {...size}
          viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        >
          <CaptionArt
            frame={project.video}
            look={layer}
            line={line}
            time={time}
          />
          {isMarked && (
            <SelectionMark frame={project.video} layer={layer} line={line} />
          )}
        </Svg>
      )}
    </Animated.View>
  );
}

function useFreeTransform(layer, size, room) {
  const live = useSharedValue(poseOf(layer));
  const touches = useSharedValue(0);
  useEffect(() => {
    live.value = poseOf(layer);
  }, [layer, live]);

  const held = useRef(null);
  function takeHold(x, y) {
    const { project, time } = useEditor.getState();
    held.current = layerTouched(project, time, {
      x: 0.5 + (x - room.width / 2) / size.width,
      y: 0.5 + (y - room.height / 2) / size.height,
    });
    if (held.current) {
      live.value = poseOf(held.current);
      selectLayer(held.current.id);
    }
  }
  function commit(pose) {
    if (held.current) {
      edit(project => changeLayer(project, held.current.id, pose));
    } else {
      live.value = poseOf(layer);
    }
  }
  const move = changes => {
    'worklet';
    live.value = { ...live.value, ...changes };
  };
  // The three gestures overlap, and undo as one when the last of them ends.
  const onActivate = () => {
    'worklet';
    touches.value += 1;
  };
  const onDeactivate = () => {
    'worklet';
    touches.value -= 1;
    if (touches.value === 0) {
      scheduleOnRN(commit, live.value);
    }
  };
  const pan = usePanGesture({
    minDistance: 2,
    averageTouches: true,
    onBegin: ({ x, y }) => {
      'worklet';
      scheduleOnRN(takeHold, x, y);
    },
    onActivate,
    onDeactivate,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      move({
        x: live.value.x + changeX / size.width,
        y: live.value.y + changeY / size.height,
      });
    },
  });
  const pinch = usePinchGesture({
    onActivate,
    onDeactivate,
    onUpdate: ({ scaleChange }) => {
      'worklet';
      const scale = live.value.scale * scaleChange;
      move({ scale: Math.min(LARGEST, Math.max(SMALLEST, scale)) });
    },
  });
  const turn = useRotationGesture({
    onActivate,
    onDeactivate,
    onUpdate: ({ rotationChange }) => {
      'worklet';
      move({
        rotation: live.value.rotation + (rotationChange * 180) / Math.PI,
      });
    },
  });
  return { live, gesture: useSimultaneousGestures(pan, pinch, turn) };
}

/** Every layer over a picture of `size`. A touch selects and moves the one that it is on. */
export function CaptionOverlay({ size, room }) {
  const project = useProject();
  const selected = useSelectedLayer();
  const { live, gesture } = useFreeTransform(selected, size, room);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        <View testID="picture" style={[styles.picture, size]}>
          {project.layers.map(layer => (
            <Layer
              key={`${layer.id}:${layer === selected}`}
              {...{ project, layer, size }}
              live={layer === selected ? live : null}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

const styles = StyleSheet.create({
  surface: { ...FILL, alignItems: 'center', justifyContent: 'center' },
  picture: { overflow: 'hidden', pointerEvents: 'none' },
  layer: FILL,
});
