import { useEffect, useMemo } from 'react';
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
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { LAYER_RANGES, changeLayer } from '../../../core/studio/captionEdits';
import { placeLines, spanAt } from '../../../core/studio/timeline';
import {
  edit,
  useEditor,
  useProject,
  useSelectedLayer,
} from '../../stores/editor';
import { CaptionArt } from './CaptionArt';

const [SMALLEST, LARGEST] = LAYER_RANGES.scale;

const poseOf = ({ x, y, scale, rotation }) => ({ x, y, scale, rotation });

/** `live` is the pose under the fingers, which only the selected layer has. */
function Layer({ project, layer, size, live }) {
  const lines = useMemo(() => placeLines(project, layer), [project, layer]);
  const time = useEditor(state => state.time);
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
        </Svg>
      )}
    </Animated.View>
  );
}

function useFreeTransform(layer, size) {
  const live = useSharedValue(poseOf(layer));
  const touches = useSharedValue(0);
  useEffect(() => {
    live.value = poseOf(layer);
  }, [layer, live]);

  const commit = pose => edit(project => changeLayer(project, layer.id, pose));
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

/** Every layer over a picture of `size`. Touches anywhere move the selected one. */
export function CaptionOverlay({ size }) {
  const project = useProject();
  const selected = useSelectedLayer();
  const { live, gesture } = useFreeTransform(selected, size);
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
