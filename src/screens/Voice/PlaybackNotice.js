import { useTranslation } from 'react-i18next';
import { isPassing, isWaiting } from '../../../core/failures';
import { findVoice } from '../../../core/voices';
import {
  Button,
  ErrorNotice,
  Notice,
  WorkNotice,
} from '../../components/common';
import { SPEECH } from '../../services/voice/making';
import { useOnline, useSignedIn } from '../../stores/session';
import { useVoiceWords } from './VoicePicker';

const SIGN_IN = { code: 'sign_in_needed' };
const LISTED_CHARACTERS = 12;

export function CannotSay({ characters, children }) {
  const { t } = useTranslation('voice');
  const listed =
    characters.slice(0, LISTED_CHARACTERS).join(' ') +
    (characters.length > LISTED_CHARACTERS ? ' …' : '');
  return (
    <Notice tone="waiting" message={t('cannotSay', { characters: listed })}>
      {children}
    </Notice>
  );
}

function WaysToSay({ details: { betterVoiceId, credits }, onVoice, onSkip }) {
  const { t } = useTranslation('voice');
  const wordsFor = useVoiceWords();
  return (
    <>
      {betterVoiceId && onVoice ? (
        <Button
          title={t('useVoice', wordsFor(findVoice(betterVoiceId)))}
          onPress={() => onVoice(betterVoiceId)}
        />
      ) : null}
      {credits ? (
        <Button
          kind="outline"
          title={t('playWithout', { price: t('credits', { count: credits }) })}
          onPress={() => onSkip(credits)}
        />
      ) : null}
    </>
  );
}

/**
 * Why the last Play failed, or what holds up an `unfinished` clip, with the way on.
 * With `needsServer` it also says beforehand what stands in the way.
 */
export function PlaybackNotice({ error, unfinished, needsServer, ...ways }) {
  const { t } = useTranslation('voice');
  const [signedIn, online] = [useSignedIn(), useOnline()];
  if (needsServer && !online) {
    return <Notice tone="waiting" message={t('offline')} />;
  }
  if (needsServer && !signedIn) {
    return <ErrorNotice error={SIGN_IN} />;
  }
  if (error?.details?.characters?.length > 0) {
    return (
      <CannotSay characters={error.details.characters}>
        <WaysToSay details={error.details} {...ways} />
      </CannotSay>
    );
  }
  if (unfinished) {
    return <WorkNotice kind={SPEECH} id={unfinished.id} />;
  }
  // A clip's own notice tells of the faults that pass, for as long as they last.
  const hasPassed = error && (isWaiting(error) || isPassing(error));
  return hasPassed ? null : <ErrorNotice error={error} />;
}
