import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { IconButton, Label, Row, Touchable } from '../../components/common';
import { themedStyles, useTheme } from '../../theme';

/** One of several choices, with a button to hear it first. */
export function HeardOption({
  title,
  detail,
  label = [title, detail].filter(Boolean).join(', '),
  selected,
  sounding,
  onSelect,
  onHear,
}) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { color } = useTheme();
  const Mark = selected ? CircleCheck : Circle;
  return (
    <Row>
      <Touchable
        role="radio"
        aria-checked={selected}
        aria-label={label}
        style={styles.option}
        onPress={onSelect}
      >
        <Mark size={22} color={selected ? color.text : color.outline} />
        <Label kind="strong">{title}</Label>
        <Label color="muted" style={styles.detail}>
          {detail}
        </Label>
      </Touchable>
      <IconButton
        icon={sounding ? Square : Volume2}
        filled={sounding}
        iconSize={20}
        label={t(sounding ? 'stopPreview' : 'preview', { name: title })}
        onPress={onHear}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  detail: { flex: 1 },
}));
