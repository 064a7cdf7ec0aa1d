import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { Label } from './Label';
import { Row } from './Row';

const ICONS = {
  danger: CircleAlert,
  waiting: TriangleAlert,
  success: CircleCheck,
};

/** A tinted banner. Children are its buttons, beside the words where they fit. */
export function Notice({ tone = 'info', title, message, children, ...rest }) {
  const styles = useStyles();
  const { text, tint } = useTheme().tone[tone];
  const Icon = ICONS[tone] ?? Info;
  return (
    <Row
      wrap
      role="alert"
      style={[styles.notice, { backgroundColor: tint }]}
      {...rest}
    >
      <View style={styles.statement}>
        <Icon size={18} color={text} style={styles.icon} />
        <View style={styles.words}>
          {title ? (
            <Label kind="strong" color={tone}>
              {title}
            </Label>
          ) : null}
          {message ? <Label color={tone}>{message}</Label> : null}
        </View>
      </View>
      {children ? (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </Row>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  notice: {
    justifyContent: 'flex-end',
    padding: space.md,
    borderRadius: radius.card,
  },
  statement: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 170,
    gap: space.sm,
  },
  icon: { marginTop: 2 },
  words: { flex: 1, gap: 2 },
  actions: { flexShrink: 1, justifyContent: 'flex-end' },
}));
