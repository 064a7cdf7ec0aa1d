import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../../core/failures';
import {
  MAX_PASSWORD_CHARACTERS,
  MIN_PASSWORD_CHARACTERS,
} from '../../../core/limits';
import {
  Button,
  Card,
  Field,
  IconButton,
  Label,
  Notice,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { describeError } from '../../i18n';
import { signIn } from '../../services/account/session';
import { useSession } from '../../stores/session';

const FIELD_OF = {
  bad_email: 'email',
  email_taken: 'email',
  short_password: 'password',
  wrong_credentials: 'password',
};

export function SignInCard() {
  const { t } = useTranslation('account');
  const lastUser = useSession(session => session.user);
  const [email, setEmail] = useState(lastUser?.email ?? '');
  const [password, setPassword] = useState('');
  const [isNew, setIsNew] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const passwordInput = useRef(null);
  const { run, busy, error, clearError } = useAction(() => {
    if (!/\S[@＠]\S/.test(email)) {
      throw new Failure('bad_email');
    }
    if (password.length < MIN_PASSWORD_CHARACTERS) {
      throw new Failure(isNew ? 'short_password' : 'wrong_credentials');
    }
    return signIn({ email, password, isNew });
  });
  const errorAt = name =>
    error && FIELD_OF[error.code] === name && describeError(error);
  const title = t(isNew ? 'createAccount' : 'signIn');
  return (
    <Card title={title}>
      {lastUser ? (
        <Notice tone="waiting" message={t('expired')} />
      ) : (
        <Label color="muted">{t('whySignIn')}</Label>
      )}
      <Field
        testID="email"
        label={t('email')}
        value={email}
        onChangeText={setEmail}
        error={errorAt('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current.focus()}
      />
      <Field
        ref={passwordInput}
        testID="password"
        label={t('password')}
        value={password}
        onChangeText={setPassword}
        error={errorAt('password')}
        hint={isNew && t('errors.short_password')}
        secureTextEntry={!revealed}
        accessory={
          <IconButton
            icon={revealed ? EyeOff : Eye}
            iconSize={18}
            color="muted"
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        }
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        maxLength={MAX_PASSWORD_CHARACTERS}
        enterKeyHint="go"
        onSubmitEditing={() => run()}
      />
      {errorAt(undefined) && (
        <Notice tone="danger" message={errorAt(undefined)} />
      )}
      <Button title={title} busy={busy} onPress={() => run()} />
      <Button
        kind="quiet"
        title={t(isNew ? 'haveAccount' : 'needAccount')}
        onPress={() => {
          clearError();
          setIsNew(!isNew);
        }}
      />
    </Card>
  );
}
