import X from 'lucide-react-native/icons/x';
import { useEffect, useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/useEntrance';
import { useIsTablet } from '../../hooks/useIsTablet';
import { addDialogLayer } from '../../stores/dialogs';
import { themedStyles } from '../../theme';
import { DialogLayer, useIsTopLayer } from './DialogLayer';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { Toasts } from './Toasts';

const RISE = { phone: 160, tablet: 24 };

/**
 * A modal panel: at the foot of a phone, in the middle of a tablet.
 * `footer` does not scroll, and so stays above the keyboard.
 */
export const Sheet = ({ visible = true, ...props }) =>
  visible ? <OpenSheet {...props} /> : null;

function OpenSheet({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const id = useId();
  useEffect(() => addDialogLayer(id), [id]);
  const isOnTop = useIsTopLayer(id);
  const entrance = useEntrance();
  const rise = isTablet ? RISE.tablet : RISE.phone;
  const arriving = useMemo(
    () => ({
      // Solid early, so that the screen does not show through it for long.
      opacity: entrance.interpolate({
        inputRange: [0, 0.5, 1],
        outputRange: [0, 1, 1],
      }),
      transform: [
        {
          translateY: entrance.interpolate({
            inputRange: [0, 1],
            outputRange: [rise, 0],
          }),
        },
      ],
    }),
    [entrance, rise],
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity: entrance }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.room, isTablet && styles.centred, { paddingTop: top }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        {isOnTop && <Toasts most={1} />}
        <Animated.View
          testID="sheet"
          style={[
            styles.panel,
            isTablet ? styles.floating : { paddingBottom: bottom },
            arriving,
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
        </Animated.View>
      </KeyboardAvoidingView>
      <DialogLayer id={id} />
    </Modal>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  scrim: { backgroundColor: color.scrim },
  room: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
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
