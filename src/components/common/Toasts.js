import { View } from 'react-native';
import { useDialogs } from '../../stores/dialogs';
import { themedStyles } from '../../theme';
import { Button } from './Button';
import { Label } from './Label';
import { Row } from './Row';

/** Draws the newest `most` toasts. They take up room, so that they cover nothing. */
export function Toasts({ most = Infinity }) {
  const styles = useStyles();
  const notes = useDialogs(dialogs => dialogs.notes).slice(-most);
  if (notes.length === 0) {
    return null;
  }
  // Newest on top, so that an Undo does not move from under a finger.
  return (
    <View pointerEvents="box-none" style={styles.area}>
      {notes.reverse().map(({ id, message, actionLabel, close }) => (
        <Row key={id} role="status" aria-live="polite" style={styles.note}>
          <Label color="onPrimary" style={styles.words}>
            {message}
          </Label>
          {actionLabel && (
            <Button
              kind="quiet"
              title={actionLabel}
              onPress={() => close(true)}
            />
          )}
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  area: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  note: {
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.card,
    backgroundColor: color.primary,
  },
  words: { flex: 1, paddingVertical: space.xs },
}));
