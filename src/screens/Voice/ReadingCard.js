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
  Pill,
  RubyText,
  Touchable,
} from '../../components/common';
import { ChoiceSheet } from './ChoiceSheet';
import { CannotSay } from './PlaybackNotice';

// Every character is a button, and thousands at once would stall typing.
const PAGE_TOKENS = 200;

const Ruby = memo(RubyText);

/** English shows a figure as one token, with what was typed above it. */
function shownTokens(tokens) {
  const shown = [];
  for (const token of tokens) {
    const { figure, reading, text, after } = token;
    const last = shown[shown.length - 1];
    if (figure && !reading && last?.figure?.here === figure.here) {
      last.text += ` ${text}`;
    } else {
      const marked = token.chosen || figure?.chosen;
      shown.push({ ...token, reading: reading ?? figure?.text, marked });
    }
    if (after.trim()) {
      shown.push({ text: after.trim() });
    }
  }
  return shown;
}

function Reading({ request }) {
  const { t } = useTranslation('voice');
  const { color } = useTheme();
  const { data, error, refetch } = useReading(request);
  const [limit, setLimit] = useState(PAGE_TOKENS);
  const [picked, setPicked] = useState(null);
  const tokens = useMemo(
    () => shownTokens(data?.tokens.slice(0, limit) ?? []),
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
  const hasReadings = data.tokens.some(token => token.reading || token.figure);
  return (
    <>
      {data.unsayable.length > 0 && <CannotSay characters={data.unsayable} />}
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
          voiceId={request.voiceId}
          onClose={() => setPicked(null)}
        />
      )}
    </>
  );
}

/** "How it will be read": the spoken form of `request`, with readings that can be changed. */
export function ReadingCard({ request }) {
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
          <Reading request={request} />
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
