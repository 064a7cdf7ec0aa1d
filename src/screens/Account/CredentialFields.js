import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PASSWORD_CHARACTERS } from '../../../core/limits';
import { Field, IconButton } from '../../components/common';

export function EmailField(props) {
  const { t } = useTranslation('account');
  return (
    <Field
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation('account');
  const [revealed, setRevealed] = useState(false);
  return (
    <Field
      label={t('password')}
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
      {...props}
    />
  );
}
