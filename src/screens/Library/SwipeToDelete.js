import Trash from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { LibraryRow } from '../../components/library/LibraryRow';
import { removeWithUndo } from '../../hooks/useLibrary';
import { themedStyles, useTheme } from '../../theme';

const REVEAL = 96;

/** A row that a swipe deletes; so do a long press and a screen reader's action. */
export function SwipeToDelete({ item, onLongPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color } = useTheme();
  const swiping = useRef(false);
  return (
    <Swipeable
      rightThreshold={REVEAL * 0.75}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Trash size={22} color={color.onRecording} />
        </View>
      )}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => removeWithUndo(item)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.cover}
    >
      <LibraryRow
        item={item}
        // A browser reports the end of a drag as a press.
        ignorePress={() => swiping.current}
        onLongPress={() => !swiping.current && onLongPress(item)}
        accessibilityActions={[{ name: 'delete', label: t('delete') }]}
        onAccessibilityAction={() => removeWithUndo(item)}
      />
    </Swipeable>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  container: { marginHorizontal: space.xs, marginBottom: space.sm },
  cover: { backgroundColor: color.ground },
  behind: {
    width: REVEAL - space.sm,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: color.recording,
  },
}));
