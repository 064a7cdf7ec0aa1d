import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { IconBadge } from './IconBadge';
import { Label } from './Label';
import { Touchable } from './Touchable';

/** A list row: icon, small upper-case kind, title, detail, chevron. */
export function ItemRow({
  icon,
  tone,
  kind,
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
          <Label kind="overline" color="muted">
            {kind}
          </Label>
        ) : null}
        <Label kind="strong" numberOfLines={2}>
          {title}
        </Label>
        {excerpt ? (
          <Label kind="small" numberOfLines={2}>
            {excerpt}
          </Label>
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
  words: { flex: 1, gap: 2 },
}));
