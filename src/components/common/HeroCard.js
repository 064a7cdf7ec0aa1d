import { View, useWindowDimensions } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { Label } from './Label';
import { Row } from './Row';

// Any narrower, and the emblem would break the title.
const ROOM_FOR_EMBLEM = 360;

/** The dark card that opens a screen and holds its main action. */
export function HeroCard({ icon: Icon, title, detail, children }) {
  const styles = useStyles();
  const { color } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      <View style={styles.words}>
        <Row>
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <Label kind="hero" color="onHero" role="heading">
                {title}
              </Label>
            ) : (
              title
            )}
          </View>
          {width >= ROOM_FOR_EMBLEM && (
            <View style={styles.emblem}>
              <Icon size={22} color={color.onHero} strokeWidth={1.8} />
            </View>
          )}
        </Row>
        <Label kind="small" color="onHeroMuted">
          {detail}
        </Label>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ color, radius, size, space }) => ({
  hero: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.hero,
    backgroundColor: color.hero,
  },
  words: { gap: space.xs, marginBottom: space.xs },
  title: { flex: 1 },
  emblem: {
    width: size.touch,
    height: size.touch,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: color.heroWash,
  },
}));
