import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Label, Notice, Sheet } from '../../components/common';
import { useCredentials } from '../../hooks/useCredentials';
import {
  changePassword,
  eraseAccount,
  signInWithCode,
} from '../../services/account/session';
import { toast } from '../../stores/dialogs';
import { EmailField, PasswordField } from './CredentialFields';

const MAX_CODE_CHARACTERS = 64;

function FormSheet({ form, title, intro, action, kind, onClose, children }) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          kind={kind}
          title={action}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      {form.problem && <Notice tone="danger" message={form.problem} />}
      <Label color="muted">{intro}</Label>
      {children}
    </Sheet>
  );
}

function NewPasswordField({ form, ref }) {
  const { t } = useTranslation('account');
  return (
    <PasswordField
      isNew
      ref={ref}
      label={t('newPassword')}
      onSubmitEditing={form.submit}
      {...form.field('newPassword')}
    />
  );
}

export function ChangePasswordSheet({ onClose }) {
  const { t } = useTranslation('account');
  const next = useRef(null);
  const form = useCredentials(
    { password: '', newPassword: '' },
    changePassword,
    () => {
      onClose();
      toast(t('change.done'));
    },
  );
  return (
    <FormSheet
      form={form}
      title={t('change.title')}
      intro={t('change.intro')}
      action={t('save')}
      onClose={onClose}
    >
      <PasswordField
        autoFocus
        label={t('change.current')}
        enterKeyHint="next"
        onSubmitEditing={() => next.current.focus()}
        {...form.field('password')}
      />
      <NewPasswordField ref={next} form={form} />
    </FormSheet>
  );
}

export function ResetSheet({ email, onClose }) {
  const { t } = useTranslation('account');
  const form = useCredentials(
    { email, code: '', newPassword: '' },
    signInWithCode,
  );
  return (
    <FormSheet
      form={form}
      title={t('reset.title')}
      intro={t('reset.intro')}
      action={t('reset.action')}
      onClose={onClose}
    >
      <EmailField {...form.field('email')} />
      <Field
        label={t('reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={MAX_CODE_CHARACTERS}
        {...form.field('code')}
      />
      <NewPasswordField form={form} />
    </FormSheet>
  );
}

export function EraseSheet({ balance, onClose }) {
  const { t } = useTranslation('account');
  const form = useCredentials({ password: '' }, eraseAccount);
  return (
    <FormSheet
      form={form}
      kind="danger"
      title={t('erase.title')}
      intro={t('erase.intro')}
      action={t('erase.action')}
      onClose={onClose}
    >
      {balance > 0 && (
        <Notice
          tone="waiting"
          message={t('erase.creditsLost', {
            credits: t('credits', { count: balance }),
          })}
        />
      )}
      <PasswordField enterKeyHint="done" {...form.field('password')} />
    </FormSheet>
  );
}
