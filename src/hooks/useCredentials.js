import { useState } from 'react';
import { Failure } from '../../core/failures';
import { EMAIL_PATTERN, MIN_PASSWORD_CHARACTERS } from '../../core/limits';
import { describeError } from '../i18n';
import { useAction } from './useAction';

// The fields that an error may stand beside: the first that the form has.
const FIELDS_OF = {
  bad_email: ['email'],
  email_taken: ['email'],
  no_code: ['code'],
  wrong_code: ['code'],
  no_password: ['password'],
  wrong_credentials: ['password'],
  wrong_password: ['password'],
  short_password: ['newPassword', 'password'],
};

export function assertNewPassword(password) {
  if ([...password].length < MIN_PASSWORD_CHARACTERS) {
    throw new Failure('short_password');
  }
}

function check({ email, code, password, newPassword }) {
  if (
    email !== undefined &&
    !new RegExp(EMAIL_PATTERN, 'u').test(email.trim())
  ) {
    throw new Failure('bad_email');
  }
  if (code?.trim() === '' || password === '') {
    throw new Failure(password === '' ? 'no_password' : 'no_code');
  }
  if (newPassword !== undefined) {
    assertNewPassword(newPassword);
  }
}

/**
 * A form with any of `email`, `code`, `password` and `newPassword`. `field(name)` gives a
 * field's props, and `problem` is an error that belongs to none of them.
 */
export function useCredentials(initial, submit, onDone) {
  const [values, setValues] = useState(initial);
  const { run, busy, error, clearError } = useAction(async () => {
    check(values);
    await submit(values);
  }, onDone);
  const faulty = FIELDS_OF[error?.code]?.find(name => name in values);
  return {
    values,
    busy,
    clearError,
    submit: () => run(),
    problem: error && !faulty ? describeError(error) : null,
    field: name => ({
      testID: name,
      value: values[name],
      error: name === faulty && describeError(error),
      onChangeText(text) {
        if (name === faulty) {
          clearError();
        }
        setValues(others => ({ ...others, [name]: text }));
      },
    }),
  };
}
