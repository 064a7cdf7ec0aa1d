import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  Field,
  ItemRow,
  Label,
} from '../../components/common';

export function VideoChooser({ choice }) {
  const { t } = useTranslation('watch');
  const [text, setText] = useState('');
  const problem = choice.error?.details?.problem;
  const open = () => choice.openLink(text);
  return (
    <>
      <Card>
        <Field
          testID="watchLink"
          label={t('link')}
          placeholder="https://"
          value={text}
          onChangeText={typed => {
            setText(typed);
            if (problem) {
              choice.clearError();
            }
          }}
          onSubmitEditing={open}
          error={problem && t(`home:linkProblems.${problem}`)}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button title={t('watchLink')} busy={choice.busy} onPress={open} />
      </Card>
      {!problem && <ErrorNotice error={choice.error} />}
      <ItemRow
        icon={Images}
        tone="violet"
        title={t('gallery')}
        disabled={choice.busy}
        onPress={() => choice.pick('gallery')}
      />
      <ItemRow
        icon={FolderOpen}
        tone="info"
        title={t('files')}
        disabled={choice.busy}
        onPress={() => choice.pick('files')}
      />
      <Label kind="small" color="muted">
        {t('privacy')}
      </Label>
    </>
  );
}
