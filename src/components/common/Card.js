import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Label } from './Label';

export function Card({ title, style, children, ...rest }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...rest}>
      {title ? (
        <Label kind="heading" role="heading">
          {title}
        </Label>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
}));
