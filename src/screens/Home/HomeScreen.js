import Inbox from 'lucide-react-native/icons/inbox';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Columns,
  EmptyCard,
  IconBadge,
  Label,
  Notice,
  Page,
  Pill,
  Touchable,
} from '../../components/common';
import { LibraryRow } from '../../components/library/LibraryRow';
import { WaitingWork } from '../../components/library/WaitingWork';
import { useBalance } from '../../hooks/useCredits';
import { useHealth } from '../../hooks/useHealth';
import { useLibrary } from '../../hooks/useLibrary';
import { useOnline } from '../../stores/session';
import { themedStyles } from '../../theme';
import { LinkHero } from './LinkHero';
import { SampleRow } from './SampleRow';
import { UploadSheet } from './UploadSheet';

const RECENT_ITEMS = 6;

const hasText = ({ jobId, state }) => jobId && state !== 'needsCredit';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const online = useOnline();
  const balance = useBalance();
  const health = useHealth().data;
  const { items } = useLibrary({ limit: RECENT_ITEMS });
  const [uploading, setUploading] = useState(false);
  return (
    <Page
      wide
      title={t('appName')}
      actions={
        <Touchable
          style={styles.balance}
          onPress={() =>
            navigation.navigate(balance === null ? 'Account' : 'TopUp')
          }
        >
          <Pill
            tone={balance ? 'neutral' : 'waiting'}
            title={
              balance === null ? t('signIn') : t('credits', { count: balance })
            }
          />
        </Touchable>
      }
    >
      {!online && <Notice tone="waiting" message={t('offline')} />}
      {online && health?.ready === false && (
        <Notice message={t('serverStarting')} />
      )}
      <Columns>
        <>
          <LinkHero />
          <View style={styles.actions}>
            <ActionCard
              icon={Upload}
              tone="teal"
              title={t('upload')}
              disabled={!online}
              onPress={() => setUploading(true)}
            />
            <ActionCard
              icon={Mic}
              tone="danger"
              title={t('record')}
              onPress={() => navigation.navigate('Record')}
            />
            <ActionCard
              icon={Languages}
              tone="violet"
              title={t('watch')}
              disabled={!online}
              onPress={() => navigation.navigate('Watch')}
            />
          </View>
          {items && !items.some(hasText) && <SampleRow />}
        </>
        <View style={styles.recent}>
          <WaitingWork offersTopUp />
          <Label kind="heading" role="heading">
            {t('recent')}
          </Label>
          {items?.length === 0 && (
            <EmptyCard icon={Inbox} message={t('library:empty')} />
          )}
          {items?.map(item => (
            <LibraryRow key={item.id} item={item} />
          ))}
        </View>
      </Columns>
      <UploadSheet visible={uploading} onClose={() => setUploading(false)} />
    </Page>
  );
}

function ActionCard({ icon, tone, title, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.action} {...rest}>
      <IconBadge icon={icon} tone={tone} size={48} />
      <Label kind="small" style={styles.actionTitle}>
        {title}
      </Label>
    </Touchable>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  balance: { justifyContent: 'center', paddingHorizontal: space.md },
  actions: { flexDirection: 'row', gap: 10 },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  actionTitle: { fontWeight: '600', textAlign: 'center' },
  recent: { gap: space.sm },
}));
