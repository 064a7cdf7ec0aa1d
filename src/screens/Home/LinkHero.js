import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ErrorNotice,
  Field,
  Label,
  Notice,
  Row,
} from '../../components/common';
import { useLinkForm } from '../../hooks/useLinkForm';
import { useOnline } from '../../stores/session';
import { themedStyles, useTheme } from '../../theme';

export function LinkHero() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { color } = useTheme();
  const online = useOnline();
  const form = useLinkForm();
  return (
    <>
      <View style={styles.hero}>
        <Row>
          <View style={styles.words}>
            <Label kind="hero" color="onHero" role="heading">
              {t('heroTitle')}
            </Label>
            <Label kind="small" color="onHeroMuted">
              {t('heroDetail')}
            </Label>
          </View>
          <View style={styles.emblem}>
            <Link size={24} color={color.onHero} strokeWidth={1.8} />
          </View>
        </Row>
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
      </View>
      <ErrorNotice error={form.error} />
      {form.existing && (
        <Notice title={t('existing')} message={form.existing.title}>
          <Button title={t('openExisting')} onPress={form.openExisting} />
          <Button
            kind="outline"
            title={t('transcribeAgain')}
            onPress={form.submitAgain}
          />
        </Notice>
      )}
    </>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  hero: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.hero,
    backgroundColor: color.hero,
  },
  words: { flex: 1, gap: space.xs, marginBottom: space.xs },
  emblem: {
    padding: space.md,
    alignSelf: 'flex-start',
    borderRadius: radius.round,
    backgroundColor: color.heroWash,
  },
  paste: { margin: space.xs },
}));
