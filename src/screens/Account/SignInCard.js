import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Label, Notice } from '../../components/common';
import { assertNewPassword, useCredentials } from '../../hooks/useCredentials';
import { useSignUpTerms } from '../../hooks/useSignUpTerms';
import { signIn } from '../../services/account/session';
import { useSession } from '../../stores/session';
import { forgetWaitingLink, useWaitingLink } from '../../stores/waitingLink';
import { EmailField, PasswordField } from './CredentialFields';
import { ResetSheet } from './PasswordSheets';

export function SignInCard() {
  const { t } = useTranslation('account');
  const lastUser = useSession(session => session.user);
  const link = useWaitingLink(store => store.link);
  const terms = useSignUpTerms();
  const [wantsNew, setWantsNew] = useState(false);
  const [isResetting, setResetting] = useState(false);
  const isNew = wantsNew && terms.open;
  const passwordInput = useRef(null);
  const form = useCredentials(
    { email: lastUser?.email ?? '', password: '' },
    values => {
      if (isNew) {
        assertNewPassword(values.password);
      }
      return signIn({ ...values, isNew });
    },
  );
  // Whoever tries a link before anything else is most likely new.
  useEffect(() => {
    if (link && !lastUser) {
      setWantsNew(true);
    }
  }, [link, lastUser]);
  const title = t(isNew ? 'createAccount' : 'signIn');
  return (
    <Card title={title}>
      {lastUser && <Notice tone="waiting" message={t('expired')} />}
      {link && (
        <Notice title={t('linkWaits')} message={link.url}>
          <Button
            kind="outline"
            title={t('cancel')}
            onPress={forgetWaitingLink}
          />
        </Notice>
      )}
      {!lastUser && !link && <Label color="muted">{t('whySignIn')}</Label>}
      {isNew && terms.credits > 0 && (
        <Label color="success">
          {t('starterCredits', {
            credits: t('credits', { count: terms.credits }),
          })}
        </Label>
      )}
      <EmailField
        onSubmitEditing={() => passwordInput.current.focus()}
        {...form.field('email')}
      />
      <PasswordField
        ref={passwordInput}
        isNew={isNew}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      {form.problem && <Notice tone="danger" message={form.problem} />}
      <Button title={title} busy={form.busy} onPress={form.submit} />
      {terms.open && (
        <Button
          kind="outline"
          title={t(isNew ? 'haveAccount' : 'needAccount')}
          onPress={() => {
            form.clearError();
            setWantsNew(!isNew);
          }}
        />
      )}
      {!isNew && (
        <Button
          kind="quiet"
          title={t('reset.title')}
          onPress={() => setResetting(true)}
        />
      )}
      {!terms.open && (
        <Label kind="small" color="muted">
          {t('errors.sign_up_closed')}
        </Label>
      )}
      {isResetting && (
        <ResetSheet
          email={form.values.email}
          onClose={() => setResetting(false)}
        />
      )}
    </Card>
  );
}
