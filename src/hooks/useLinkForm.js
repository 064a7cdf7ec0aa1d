import {
  NavigationContainerRefContext,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { Failure } from '../../core/failures';
import { parseLink } from '../../core/links';
import { describeError } from '../i18n';
import { pasteText } from '../services/device/clipboard';
import { createLinkJob, findLinkJob, retryJob } from '../services/jobs';
import { toast } from '../stores/dialogs';
import { useRefusedLink } from '../stores/refusedLink';
import { useSignedIn } from '../stores/session';
import { useAction } from './useAction';

// Signing in makes new screens, and the link that asked for it is still wanted.
let awaitingSignIn = '';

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
  const [form, setForm] = useState({ text: awaitingSignIn });
  useReturnedLink(setForm);
  const open = jobId => {
    setForm({ text: '' });
    navigation.navigate('Transcript', { jobId });
  };

  const submit = useAction(async ({ again }) => {
    const link = parseLink(form.text);
    if (link.problem) {
      return setForm({ text: form.text, problem: link.problem });
    }
    const existing = await findLinkJob(link);
    if (existing?.accepted && !again) {
      return setForm({ text: form.text, existing });
    }
    if (!signedIn) {
      awaitingSignIn = form.text;
      throw new Failure('sign_in_needed');
    }
    if (existing && !existing.accepted) {
      await retryJob(existing.id);
      return open(existing.id);
    }
    open(await createLinkJob(link));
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
  useEffect(() => {
    awaitingSignIn = '';
    clearError();
  }, [clearError, signedIn]);

  return {
    ...form,
    setText,
    busy: submit.busy,
    error: submit.error ?? form.refusal ?? (form.text ? null : paste.error),
    paste: () => paste.run(),
    submit: () => submit.run({ again: false }),
    submitAgain: () => submit.run({ again: true }),
    openExisting: () => open(form.existing.id),
  };
}
