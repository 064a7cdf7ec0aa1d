import { useIsFocused } from '@react-navigation/native';
import BookA from 'lucide-react-native/icons/book-a';
import KeyRound from 'lucide-react-native/icons/key-round';
import Receipt from 'lucide-react-native/icons/receipt-text';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../core/statuses';
import {
  Button,
  Card,
  Chip,
  Columns,
  ErrorNotice,
  ItemRow,
  Label,
  Page,
  Row,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useBalance } from '../../hooks/useCredits';
import { usePreference } from '../../hooks/usePreference';
import { chooseLanguage } from '../../i18n';
import { signOut } from '../../services/account/session';
import { confirm } from '../../stores/dialogs';
import { useSession } from '../../stores/session';
import { BackupCard } from './BackupCard';
import { BalanceCard } from './BalanceCard';
import { ChangePasswordSheet, EraseSheet } from './PasswordSheets';
import { ServerCard } from './ServerCard';
import { SignInCard } from './SignInCard';

const INTERFACE_LANGUAGES = { 'zh-Hant': '繁體中文', en: 'English' };

export function AccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { user, token, serverUrl } = useSession();
  const balance = useBalance({ subscribed: useIsFocused() });
  const leave = useAction(async () => {
    const question = {
      title: t('signOutTitle'),
      message: t('signOutMessage'),
      confirmLabel: t('signOut'),
    };
    if (await confirm(question)) {
      await signOut();
    }
  });
  return (
    <Page title={t('tabs.Account')} wide>
      <Columns>
        <>
          {!serverUrl && <ServerCard />}
          {token ? (
            <>
              <BalanceCard balance={balance} caption={user.email}>
                <Button
                  kind="onHero"
                  title={t('topUp')}
                  onPress={() => navigation.navigate('TopUp')}
                />
              </BalanceCard>
              <ItemRow
                icon={Receipt}
                tone="info"
                title={t('history')}
                detail={t('historyDetail')}
                onPress={() => navigation.navigate('History')}
              />
            </>
          ) : (
            <SignInCard />
          )}
          <ItemRow
            icon={BookA}
            tone="violet"
            title={t('vocabulary')}
            detail={t('vocabularyDetail')}
            onPress={() => navigation.navigate('Vocabulary')}
          />
          <LanguagesCard />
        </>
        <>
          {token && <BackupCard />}
          {serverUrl ? <ServerCard /> : null}
          {token && <Security balance={balance} />}
          <ErrorNotice error={leave.error} />
          {user && (
            <Button
              kind="outline"
              title={t('signOut')}
              onPress={() => leave.run()}
            />
          )}
        </>
      </Columns>
    </Page>
  );
}

function Security({ balance }) {
  const { t } = useTranslation('account');
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  return (
    <>
      <ItemRow
        icon={KeyRound}
        tone="teal"
        title={t('change.title')}
        onPress={() => setOpen('change')}
      />
      <ItemRow
        icon={UserX}
        tone="danger"
        title={t('erase.title')}
        onPress={() => setOpen('erase')}
      />
      {open === 'change' && <ChangePasswordSheet onClose={close} />}
      {open === 'erase' && <EraseSheet balance={balance} onClose={close} />}
    </>
  );
}

function LanguagesCard() {
  const { t, i18n } = useTranslation('account');
  const [spoken, setSpoken] = usePreference('spokenLanguage');
  return (
    <Card title={t('languages')}>
      <Label kind="tag" color="muted">
        {t('interfaceLanguage')}
      </Label>
      <Row wrap role="radiogroup">
        {Object.entries(INTERFACE_LANGUAGES).map(([code, name]) => (
          <Chip
            key={code}
            title={name}
            selected={code === i18n.language}
            onPress={() => chooseLanguage(code)}
          />
        ))}
      </Row>
      <Label kind="tag" color="muted">
        {t('spokenLanguage')}
      </Label>
      <Row wrap role="radiogroup">
        {LANGUAGES.map(code => (
          <Chip
            key={code}
            title={t(`spoken.${code}`)}
            selected={code === spoken}
            onPress={() => setSpoken(code)}
          />
        ))}
      </Row>
    </Card>
  );
}
