import { useTranslation } from 'react-i18next';
import { isOffline, needsCredit, needsSignIn } from '../../../core/failures';
import { useBalance } from '../../hooks/useCredits';
import { usePlaybackState } from '../../hooks/useSpeech';
import { useOnline, useSignedIn } from '../../stores/session';
import { Button, ErrorNotice, Notice } from '../../components/common';

const SIGN_IN = { code: 'sign_in_needed' };
const LISTED_CHARACTERS = 12;

/**
 * Why the last Play failed, with the way on. With `needsServer` it also says
 * beforehand what stands in the way. `onPlay(options)` plays again.
 */
export function PlaybackNotice({ playback, needsServer, price, onPlay }) {
  const { t } = useTranslation('voice');
  const error = usePlaybackState(playback, state => state.error);
  const [signedIn, online] = [useSignedIn(), useOnline()];
  const balance = useBalance();
  if (needsServer && !online) {
    return <Notice tone="waiting" message={t('offline')} />;
  }
  if (needsServer && !signedIn) {
    return <ErrorNotice error={SIGN_IN} />;
  }
  if (error?.code === 'unsayable_text') {
    const all = error.details.characters;
    const characters =
      all.slice(0, LISTED_CHARACTERS).join(' ') +
      (all.length > LISTED_CHARACTERS ? ' …' : '');
    return (
      <Notice tone="waiting" message={t('cannotSay', { characters })}>
        <Button
          title={t('playWithout')}
          onPress={() => onPlay({ skipUnsayable: true })}
        />
      </Notice>
    );
  }
  const isMended =
    error &&
    ((needsCredit(error) && balance >= price) ||
      (needsSignIn(error) && signedIn) ||
      (isOffline(error) && online));
  return isMended ? null : <ErrorNotice error={error} />;
}
