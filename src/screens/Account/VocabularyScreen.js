import BookA from 'lucide-react-native/icons/book-a';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyCard,
  Field,
  IconButton,
  Label,
  Page,
  Row,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useVocabulary } from '../../hooks/useVocabulary';
import { describeError } from '../../i18n';
import { inBackground } from '../../services/runner';
import { addTerms, removeTerm } from '../../services/vocabulary';
import { themedStyles } from '../../theme';

export function VocabularyScreen() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const terms = useVocabulary();
  const [text, setText] = useState('');
  const add = useAction(addTerms, () => setText(''));
  return (
    <Page title={t('vocabulary')}>
      <Card>
        <Label color="muted">{t('vocabularyDetail')}</Label>
        <Field
          multiline
          label={t('term')}
          hint={t('termHint')}
          value={text}
          onChangeText={setText}
          error={add.error && describeError(add.error)}
        />
        <Button
          title={t('add')}
          disabled={!text.trim()}
          onPress={() => add.run(text)}
        />
      </Card>
      {terms?.length === 0 && <EmptyCard icon={BookA} message={t('noTerms')} />}
      {terms?.length > 0 && (
        <Card style={styles.terms}>
          {terms.map(term => (
            <Row key={term}>
              <Label kind="reading" style={styles.term}>
                {term}
              </Label>
              <IconButton
                icon={X}
                color="muted"
                label={t('removeTerm', { term })}
                onPress={() => inBackground(() => removeTerm(term))}
              />
            </Row>
          ))}
        </Card>
      )}
    </Page>
  );
}

const useStyles = themedStyles(({ space }) => ({
  terms: { gap: 0, paddingVertical: space.xs, paddingRight: space.xs },
  term: { flex: 1 },
}));
