import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { timeWords } from '../../../core/captions/words';
import { changeLayer } from '../../../core/studio/captionEdits';
import {
  ANIMATIONS,
  COLOURS,
  FONTS,
  TEMPLATES,
  backingOf,
  templateStyle,
} from '../../../core/studio/templates';
import { edit, showALine, useSelectedLayer } from '../../stores/editor';
import { themedStyles } from '../../theme';
import { Card, Chip, Label, Row, Touchable } from '../../components/common';
import { CaptionArt } from './CaptionArt';

const SPAN = { start: 0, end: 3 };
const SAMPLE = {
  frame: { width: 1000, height: 1000 },
  line: { ...SPAN, words: timeWords('字幕Aa', SPAN) },
  time: 1.5,
};

function Choices({ label, children }) {
  return (
    <>
      <Label kind="tag" color="muted">
        {label}
      </Label>
      <Row wrap role="radiogroup" aria-label={label}>
        {children}
      </Row>
    </>
  );
}

/** The template gallery, and the selected layer's font, colour and animation. */
export function StylePanel() {
  const { t } = useTranslation('studio');
  const styles = useStyles();
  const layer = useSelectedLayer();
  const choose = changes => () => {
    edit(project => changeLayer(project, layer.id, changes));
    showALine();
  };
  const chips = (part, names) => (
    <Choices label={t(`${part}.label`)}>
      {names.map(name => (
        <Chip
          key={name}
          title={t(`${part}.${name}`)}
          selected={layer[part] === name}
          onPress={choose({ [part]: name })}
        />
      ))}
    </Choices>
  );
  return (
    <Card title={t('panels.style')}>
      <Choices label={t('template.label')}>
        {Object.keys(TEMPLATES).map(id => (
          <Touchable
            key={id}
            role="radio"
            aria-label={t(`template.${id}`)}
            aria-checked={layer.templateId === id}
            style={[styles.template, layer.templateId === id && styles.chosen]}
            onPress={choose(templateStyle(id))}
          >
            <View style={styles.sample}>
              <Svg width="100%" height={48} viewBox="-150 -60 300 120">
                <CaptionArt {...SAMPLE} look={templateStyle(id)} />
              </Svg>
            </View>
            <Label kind="tag" style={styles.name}>
              {t(`template.${id}`)}
            </Label>
          </Touchable>
        ))}
      </Choices>
      {chips('font', Object.keys(FONTS))}
      <Choices label={t('colour.label')}>
        {Object.entries(COLOURS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colour.${name}`)}
            aria-checked={layer.color === color}
            style={[styles.swatch, { backgroundColor: color }]}
            onPress={choose({ color })}
          >
            {layer.color === color && (
              <Check size={20} color={backingOf(color)} />
            )}
          </Touchable>
        ))}
      </Choices>
      {chips('animation', ANIMATIONS)}
    </Card>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  template: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: space.xs,
    padding: 2,
    borderWidth: 2,
    borderColor: color.clear,
    borderRadius: radius.card,
  },
  chosen: { borderColor: color.primary },
  sample: { borderRadius: radius.control, backgroundColor: color.outline },
  name: { textAlign: 'center' },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.round,
  },
}));
