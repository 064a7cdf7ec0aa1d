import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, View } from 'react-native';
import { Notice } from '../components/common';
import { DialogLayer } from '../components/common/DialogLayer';
import { useLaunch } from '../hooks/useLaunch';
import { useNews } from '../hooks/useNews';
import { useSharedText } from '../hooks/useSharedText';
import { describeError } from '../i18n';
import { RecoveryPrompt } from '../screens/Record/RecoveryPrompt';
import { useSession } from '../stores/session';
import { themedStyles, useTheme } from '../theme';
import { Tabs } from './Tabs';

export function Root() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color, isDark } = useTheme();
  const launchError = useLaunch();
  const workspaceId = useSession(session => session.workspaceId);
  return (
    <View style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {workspaceId ? (
        // A new account gets new screens, so nothing of the last one shows.
        <Screens key={workspaceId} />
      ) : (
        <View style={styles.waiting}>
          {launchError ? (
            <Notice
              tone="danger"
              title={t('launchFailed')}
              message={describeError(launchError)}
            />
          ) : (
            <ActivityIndicator color={color.text} aria-label={t('loading')} />
          )}
        </View>
      )}
      <DialogLayer />
    </View>
  );
}

function Screens() {
  const { t } = useTranslation();
  const { color, isDark } = useTheme();
  const navigation = useNavigationContainerRef();
  const expired = useSession(({ user, token }) => user !== null && !token);
  useEffect(() => {
    if (expired) {
      navigation.navigate('Account', { screen: 'AccountMain', pop: true });
    }
  }, [expired, navigation]);
  useNews();
  useSharedText(sharedText =>
    navigation.navigate('Home', {
      screen: 'HomeMain',
      params: { sharedText },
      pop: true,
    }),
  );
  const colors = {
    ...DefaultTheme.colors,
    primary: color.text,
    background: color.ground,
    card: color.surface,
    text: color.text,
    border: color.border,
  };
  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, dark: isDark, colors }}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Tabs />
      <RecoveryPrompt />
    </NavigationContainer>
  );
}

const useStyles = themedStyles(({ color, space }) => ({
  root: { flex: 1, backgroundColor: color.ground },
  waiting: { flex: 1, justifyContent: 'center', padding: space.gutter },
}));
