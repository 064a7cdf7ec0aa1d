import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { needsCredit, needsSignIn } from '../../../core/failures';
import { describeError } from '../../i18n';
import { Button } from './Button';
import { Notice } from './Notice';

/** An error in the person's language, with the way out: Sign in, Top up or Retry. */
export function ErrorNotice({ error, onRetry, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!error) {
    return null;
  }
  const signIn = needsSignIn(error);
  const topUp = needsCredit(error);
  const canRetry = Boolean(onRetry) && !signIn;
  const hasActions = signIn || topUp || canRetry || Boolean(children);
  return (
    <Notice
      tone={signIn || topUp ? 'waiting' : 'danger'}
      message={describeError(error)}
    >
      {hasActions && (
        <>
          {signIn && (
            <Button
              title={t('signIn')}
              onPress={() => navigation.navigate('Account')}
            />
          )}
          {topUp && (
            <Button
              title={t('topUp')}
              onPress={() => navigation.navigate('TopUp')}
            />
          )}
          {canRetry && (
            <Button
              title={t('retry')}
              kind="outline"
              onPress={() => onRetry()}
            />
          )}
          {children}
        </>
      )}
    </Notice>
  );
}
