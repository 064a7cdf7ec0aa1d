import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../../hooks/useIsTablet';
import { themedStyles } from '../../theme';
import { DialogLayer } from './DialogLayer';
import { IconButton } from './IconButton';
import { Label } from './Label';

/**
 * A modal panel: at the foot of a phone, in the middle of a tablet.
 * `footer` does not scroll, and so stays above the keyboard.
 */
export function Sheet({ visible = true, title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isTablet = useIsTablet();
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isTablet && styles.centred, { paddingTop: top }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View
          style={[
            styles.panel,
            isTablet ? styles.floating : { paddingBottom: bottom },
          ]}
        >
          <View style={styles.header}>
            <Label kind="title" role="heading" style={styles.title}>
              {title}
            </Label>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              footer && styles.aboveFooter,
            ]}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <DialogLayer />
    </Modal>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: color.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    maxHeight: '92%',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: color.surface,
  },
  floating: { width: 560, borderRadius: radius.hero },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.gutter,
  },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.gutter, paddingTop: space.xs },
  aboveFooter: { paddingBottom: space.xs },
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
}));
