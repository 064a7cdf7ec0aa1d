import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { IconBadge } from './IconBadge';
import { Label } from './Label';
import { MarkedText } from './MarkedText';
import { Row } from './Row';
import { Touchable } from './Touchable';

/**
 * A list row: icon, small upper-case kind with its `state` pill, title, detail, chevron.
 * `excerpt` is text, or marked runs.
 */
export function ItemRow({
  icon,
  tone,
  kind,
  state,
  title,
  excerpt,
  detail,
  accessory,
  style,
  ...rest
}) {
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <Touchable style={[styles.row, style]} {...rest}>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.words}>
        {kind ? (
          <Row wrap>
            <Label kind="overline" color="muted" style={styles.kind}>
              {kind}
            </Label>
            {state}
          </Row>
        ) : null}
        <Label kind="strong" numberOfLines={2}>
          {title}
        </Label>
        {excerpt ? (
          <MarkedText kind="small" numberOfLines={2} runs={[excerpt].flat()} />
        ) : null}
        {detail ? (
          <Label kind="small" color="muted">
            {detail}
          </Label>
        ) : null}
      </View>
      {accessory}
      <ChevronRight size={16} color={color.muted} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 14,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  kind: { flexShrink: 1 },
  words: { flex: 1, gap: 2 },
}));
