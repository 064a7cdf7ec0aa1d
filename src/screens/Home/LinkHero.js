import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Field,
  HeroCard,
  Notice,
} from '../../components/common';
import { useLinkForm } from '../../hooks/useLinkForm';
import { useOnline } from '../../stores/session';
import { themedStyles } from '../../theme';

export function LinkHero() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const online = useOnline();
  const form = useLinkForm();
  return (
    <>
      <HeroCard icon={Link} title={t('heroTitle')} detail={t('heroDetail')}>
        <Field
          hideLabel
          testID="link"
          label={t('link')}
          placeholder={t('link')}
          value={form.text}
          onChangeText={form.setText}
          onSubmitEditing={() => online && form.submit()}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          accessory={
            <Button
              kind="quiet"
              title={t('paste')}
              onPress={form.paste}
              style={styles.paste}
            />
          }
        />
        {form.problem && (
          <Notice tone="danger" message={t(`linkProblems.${form.problem}`)} />
        )}
        <Button
          kind="onHero"
          title={t('transcribe')}
          busy={form.busy}
          disabled={!online}
          onPress={form.submit}
        />
      </HeroCard>
      <ErrorNotice error={form.error} />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  paste: { margin: space.xs },
}));
