import { View } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { Label } from './Label';
import { Row } from './Row';

/** A tinted banner. Children are its buttons. */
export function Notice({ tone = 'info', title, message, children, ...rest }) {
  const styles = useStyles();
  const backgroundColor = useTheme().tone[tone].tint;
  return (
    <View role="alert" style={[styles.notice, { backgroundColor }]} {...rest}>
      {title ? (
        <Label kind="strong" color={tone}>
          {title}
        </Label>
      ) : null}
      {message ? <Label color={tone}>{message}</Label> : null}
      {children ? <Row wrap>{children}</Row> : null}
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  notice: { gap: space.sm, padding: space.lg, borderRadius: radius.card },
}));
