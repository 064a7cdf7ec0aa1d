import {
  NavigationContainerRefContext,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { Failure } from '../../core/failures';
import { parseLink } from '../../core/links';
import { describeError, translate } from '../i18n';
import { awaitNews } from '../services/backup';
import { pasteText } from '../services/device/clipboard';
import { createLinkJob, findLinkJob, retryJob } from '../services/jobs';
import { GUEST } from '../services/workspace';
import { toast } from '../stores/dialogs';
import { useRefusedLink } from '../stores/refusedLink';
import { useSession, useSignedIn } from '../stores/session';
import { forgetWaitingLink, useWaitingLink } from '../stores/waitingLink';
import { useAction } from './useAction';

// Another device may have made this video's transcript a moment ago.
const NEWS_PATIENCE_MS = 2000;

/** A refused link leaves no job: it comes back to the field, with the reason. */
function useReturnedLink(setForm) {
  const root = useContext(NavigationContainerRefContext);
  const refusal = useRefusedLink(store => store.refusal);
  useEffect(() => {
    if (!refusal) {
      return;
    }
    useRefusedLink.setState({ refusal: null });
    const { jobId, url, error } = refusal;
    if (root.getCurrentRoute().params?.jobId === jobId) {
      setForm({ text: url, refusal: error });
      root.goBack();
      root.navigate('Home', { screen: 'HomeMain', pop: true });
    } else {
      toast(`${describeError(error)}\n${url}`);
    }
  }, [root, refusal, setForm]);
}

/** The Home screen's link field: `problem` is a code of `parseLink`. */
export function useLinkForm() {
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  const workspaceId = useSession(session => session.workspaceId);
  const [form, setForm] = useState({ text: '' });
  useReturnedLink(setForm);
  const open = jobId => {
    setForm({ text: '' });
    navigation.navigate('Transcript', { jobId });
  };

  const submit = useAction(async text => {
    const link = parseLink(text);
    if (link.problem) {
      return setForm({ text, problem: link.problem });
    }
    await awaitNews(NEWS_PATIENCE_MS);
    const existing = await findLinkJob(link);
    if (existing?.accepted) {
      toast(translate('home:existing'));
      open(existing.id);
    } else if (!signedIn) {
      useWaitingLink.setState({ link: { url: link.url, workspaceId } });
      navigation.navigate('Account', { screen: 'AccountMain', pop: true });
    } else if (existing) {
      await retryJob(existing.id);
      open(existing.id);
    } else {
      open(await createLinkJob(link));
    }
  });
  const { clearError } = submit;
  const setText = text => {
    clearError();
    setForm({ text });
  };
  // A pasted message shrinks to the link in it, which shows which video was taken.
  const paste = useAction(async () => {
    const text = await pasteText().catch(cause => {
      throw new Failure('paste_refused', undefined, { cause });
    });
    setText(parseLink(text).url ?? text);
  });

  const sharedText = useRoute().params?.sharedText;
  useEffect(() => {
    if (sharedText) {
      setForm({ text: parseLink(sharedText).url ?? sharedText });
      navigation.setParams({ sharedText: undefined });
    }
  }, [navigation, sharedText]);
  // A guest's link starts for whoever signs in beneath it; an account's, for that account only.
  const takeWaitingLink = useEffectEvent(() => {
    const { link } = useWaitingLink.getState();
    forgetWaitingLink();
    clearError();
    if (signedIn && [GUEST, workspaceId].includes(link?.workspaceId)) {
      setForm({ text: link.url });
      submit.run(link.url);
    }
  });
  useEffect(() => takeWaitingLink(), [signedIn]);

  return {
    ...form,
    setText,
    busy: submit.busy,
    error: submit.error ?? form.refusal ?? (form.text ? null : paste.error),
    paste: () => paste.run(),
    submit: () => submit.run(form.text),
  };
}
