import { StyleSheet } from 'react-native';
import { Label, Touchable } from '../../../components/common';
import { useTheme } from '../../../theme';

/** An icon over its name, sharing a row with others. */
export function Tool({ icon: Icon, title, ...rest }) {
  const { color } = useTheme();
  return (
    <Touchable style={styles.tool} {...rest}>
      <Icon size={18} strokeWidth={1.8} color={color.text} />
      <Label kind="tag" color="muted" numberOfLines={1} style={styles.title}>
        {title}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: 6,
    paddingBottom: 4,
  },
  title: { fontSize: 11, fontWeight: '500' },
});
