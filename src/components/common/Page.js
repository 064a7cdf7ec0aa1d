import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme';
import { useIsTopLayer } from './DialogLayer';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { Toasts } from './Toasts';

/**
 * A screen: header, body and an optional fixed footer, clear of the keyboard.
 * `scroll={false}` leaves scrolling and gutters to a list. `wide` fills a tablet.
 * The body scrolls back to its top whenever `showing` changes.
 */
export function Page({
  title,
  actions,
  footer,
  scroll = true,
  wide = false,
  showing,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTabRoot = useRoute().name.endsWith('Main');
  const width = wide ? styles.wide : styles.column;
  const body = useRef(null);
  useEffect(() => {
    body.current?.scrollTo({ y: 0, animated: false });
  }, [showing]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.bar, { paddingTop: top }]}>
        <View style={styles.header}>
          {!isTabRoot && (
            <IconButton
              icon={ChevronLeft}
              label={t('back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <Label
            kind="title"
            role="heading"
            numberOfLines={1}
            style={[styles.title, isTabRoot && styles.indented]}
          >
            {title}
          </Label>
          {actions}
        </View>
      </View>
      {scroll ? (
        <ScrollView
          ref={body}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[width, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[width, styles.fill]}>{children}</View>
      )}
      <PageToasts />
      {footer ? (
        <View style={styles.footer}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

function PageToasts() {
  const isFocused = useIsFocused();
  return useIsTopLayer() && isFocused && <Toasts />;
}

const useStyles = themedStyles(({ color, size, space }) => ({
  page: { flex: 1, backgroundColor: color.ground },
  bar: {
    borderBottomWidth: 1,
    borderColor: color.border,
    backgroundColor: color.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.header,
    paddingHorizontal: space.sm,
  },
  title: { flex: 1 },
  indented: { marginLeft: space.md },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  wide: { width: '100%', maxWidth: size.wide, alignSelf: 'center' },
  content: { gap: space.lg, padding: space.gutter },
  fill: { flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderColor: color.border,
    backgroundColor: color.surface,
  },
  footerContent: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
}));
