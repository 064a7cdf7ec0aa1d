import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import { useReading } from '../../hooks/useSpeech';
import { themedStyles, useTheme } from '../../theme';
import {
  Button,
  Card,
  ErrorNotice,
  Label,
  Notice,
  OptionSheet,
  Pill,
  RubyText,
  Touchable,
} from '../../components/common';

// Every character is a button, and thousands at once would stall typing.
const PAGE_TOKENS = 200;
const USUAL = 'usual';

const Ruby = memo(RubyText);

const withPunctuation = tokens =>
  tokens.flatMap(token => [
    { ...token, marked: token.chosen },
    ...(token.after.trim() ? [{ text: token.after.trim() }] : []),
  ]);

function ChoiceSheet({ token, onChoose, onClose }) {
  const { t } = useTranslation('voice');
  const { text, word, at, alternatives, reading, chosen } = token;
  return (
    <OptionSheet
      title={t(word === text ? 'readingOf' : 'readingIn', { text, word })}
      selected={reading}
      options={[
        ...alternatives.map(value => ({ value, title: value })),
        ...(chosen ? [{ value: USUAL, title: t('usualReading') }] : []),
      ]}
      onSelect={value =>
        value !== reading &&
        onChoose({ word, at, reading: value === USUAL ? null : value })
      }
      onClose={onClose}
    />
  );
}

function Reading({ request, onChoose }) {
  const { t } = useTranslation('voice');
  const { color } = useTheme();
  const { data, error, refetch } = useReading(request);
  const [limit, setLimit] = useState(PAGE_TOKENS);
  const [picked, setPicked] = useState(null);
  const tokens = useMemo(
    () => withPunctuation(data?.tokens.slice(0, limit) ?? []),
    [data, limit],
  );
  if (error) {
    return (
      <ErrorNotice error={error} onRetry={error.status !== 422 && refetch} />
    );
  }
  if (!data) {
    return <ActivityIndicator color={color.text} aria-label={t('loading')} />;
  }
  const hasReadings = data.tokens.some(({ reading }) => reading);
  return (
    <>
      {data.unsayable.length > 0 && (
        <Notice
          tone="waiting"
          message={t('cannotSay', { characters: data.unsayable.join(' ') })}
        />
      )}
      {hasReadings ? (
        <>
          <Label kind="small" color="muted">
            {t('tapToChoose')}
          </Label>
          <Ruby tokens={tokens} onPressToken={setPicked} />
          {data.tokens.length > limit && (
            <Button
              kind="quiet"
              title={t('showMore')}
              onPress={() => setLimit(limit + PAGE_TOKENS)}
            />
          )}
        </>
      ) : (
        <Label kind="large">{data.spoken}</Label>
      )}
      {picked && (
        <ChoiceSheet
          token={picked}
          onChoose={onChoose}
          onClose={() => setPicked(null)}
        />
      )}
    </>
  );
}

/** "How it will be read": the spoken form of `request`, with readings that can be changed. */
export function ReadingCard({ request, onChoose }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { color } = useTheme();
  const [isOpen, setOpen] = usePreference('showsReading');
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <Card style={[styles.card, isOpen && styles.open]}>
      <Touchable
        aria-label={t('howRead')}
        aria-expanded={isOpen}
        style={styles.header}
        onPress={() => setOpen(!isOpen)}
      >
        <Label kind="strong" style={styles.title}>
          {t('howRead')}
        </Label>
        <Pill title={t('free')} tone="success" />
        <Chevron size={20} color={color.muted} />
      </Touchable>
      {isOpen &&
        (request ? (
          <Reading request={request} onChoose={onChoose} />
        ) : (
          <Label color="muted">{t('readingEmpty')}</Label>
        ))}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { gap: space.sm, paddingVertical: space.xs },
  open: { paddingBottom: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
}));
