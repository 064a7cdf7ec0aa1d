import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { oneRow } from '../../../core/captions/words';
import {
  LAYER_RANGES,
  addLayer,
  changeLayer,
  raiseLayer,
  removeLayer,
} from '../../../core/studio/captionEdits';
import { newId } from '../../services/device/ids';
import {
  edit,
  selectLayer,
  showALine,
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
import { SliderRow } from './SliderRow';

const percent = share => `${Math.round(share * 100)}%`;
const SLIDERS = {
  x: { step: 0.01, format: percent },
  y: { step: 0.01, format: percent },
  scale: { step: 0.05, format: percent },
  rotation: { step: 1, format: degrees => `${Math.round(degrees)}°` },
};

export const layerName = (t, layer) =>
  layer.lines.length > 0 ? oneRow(layer.lines[0].text) : t('emptyLayer');

/** The layers, topmost first, and sliders that do what the gestures do. */
export function LayerPanel({ onAdded }) {
  const { t } = useTranslation('studio');
  const styles = useStyles();
  const { layers } = useProject();
  const selected = useSelectedLayer();
  function add() {
    const id = newId();
    edit(project => addLayer(project, id));
    selectLayer(id);
    onAdded();
  }
  const action = (layer, icon, name, change, disabled) => (
    <IconButton
      icon={icon}
      label={t(name, { name: layerName(t, layer) })}
      disabled={disabled}
      onPress={() => {
        selectLayer(selected.id);
        edit(project => change(project, layer.id));
      }}
    />
  );
  return (
    <Card title={t('panels.layers')}>
      <View role="radiogroup" aria-label={t('panels.layers')}>
        {[...layers].reverse().map((layer, depth) => (
          <Row
            key={layer.id}
            style={[styles.layer, layer === selected && styles.selected]}
          >
            <Touchable
              role="radio"
              aria-checked={layer === selected}
              style={styles.words}
              onPress={() => selectLayer(layer.id)}
            >
              <Label kind="strong" numberOfLines={1}>
                {layerName(t, layer)}
              </Label>
              <Label kind="small" color="muted">
                {t(`template.${layer.templateId}`)} ·{' '}
                {t('lineCount', { count: layer.lines.length })}
              </Label>
            </Touchable>
            {action(layer, ArrowUp, 'raiseLayer', raiseLayer, depth === 0)}
            {action(
              layer,
              Trash,
              'removeLayer',
              removeLayer,
              layers.length === 1,
            )}
          </Row>
        ))}
      </View>
      <Button title={t('addLayer')} icon={Plus} kind="quiet" onPress={add} />
      <Label kind="small" color="muted">
        {t('gestures')}
      </Label>
      <View>
        {Object.entries(SLIDERS).map(([name, slider]) => (
          <SliderRow
            key={name}
            {...slider}
            label={t(`pose.${name}`)}
            value={selected[name]}
            min={LAYER_RANGES[name][0]}
            max={LAYER_RANGES[name][1]}
            onCommit={value => {
              showALine();
              edit(
                project => changeLayer(project, selected.id, { [name]: value }),
                `${selected.id}:${name}`,
              );
            }}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  layer: {
    gap: 0,
    paddingLeft: space.md,
    borderWidth: 1.5,
    borderColor: color.clear,
    borderRadius: radius.control,
  },
  selected: { borderColor: color.primary },
  words: { flex: 1, paddingVertical: space.sm },
}));
