import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { describeError } from '../../i18n';
import { confirm } from '../../stores/dialogs';
import { Button } from './Button';
import { Field } from './Field';
import { Sheet } from './Sheet';

/**
 * Asks for one piece of text, and closes once `onSave(text)` has succeeded.
 * Mount it to open it. Further props go to the field; children go beneath it.
 */
export function PromptSheet({
  title,
  initial = '',
  required = false,
  saveLabel,
  onSave,
  onClose,
  children,
  ...field
}) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const save = useAction(onSave, onClose);
  const canSave = !save.busy && (!required || text.trim() !== '');
  const dismiss = async () => {
    const question = {
      title: t('discardTitle'),
      confirmLabel: t('discard'),
      danger: true,
    };
    if (text === initial || (await confirm(question))) {
      onClose();
    }
  };
  return (
    <Sheet
      title={title}
      onClose={dismiss}
      footer={
        <Button
          title={saveLabel ?? t('save')}
          busy={save.busy}
          disabled={!canSave}
          onPress={() => save.run(text)}
        />
      }
    >
      <Field
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => canSave && save.run(text)}
        error={save.error && describeError(save.error)}
        {...field}
      />
      {children}
    </Sheet>
  );
}
