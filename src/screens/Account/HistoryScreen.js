import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { minuteOfSegment, minuteOfWindow } from '../../../core/prices';
import {
  Button,
  Card,
  EmptyCard,
  ErrorNotice,
  Label,
  Page,
  Row,
  Touchable,
  Working,
} from '../../components/common';
import { useEntries, useReceipts } from '../../hooks/useCredits';
import { themedStyles, useTheme } from '../../theme';
import { formatClock, formatMoment } from '../../utils/format';

const signed = delta =>
  delta > 0 ? `+${delta}` : `${delta}`.replace('-', '−');

export function HistoryScreen() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const history = useReceipts();
  const [openId, setOpenId] = useState(null);
  const receipts = history.data?.rows;
  const error = history.error ?? history.data?.staleBecause;
  return (
    <Page title={t('history')} scroll={false}>
      <FlashList
        data={receipts}
        keyExtractor={receipt => receipt.id}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <Receipt
            receipt={item}
            open={item.id === openId}
            onPress={() => setOpenId(item.id === openId ? null : item.id)}
          />
        )}
        ListHeaderComponent={
          <ErrorNotice error={error} onRetry={history.refetch} />
        }
        ListEmptyComponent={
          history.isPending ? (
            <Working message={t('loading')} />
          ) : (
            !error && <EmptyCard icon={ReceiptText} message={t('noHistory')} />
          )
        }
        ListFooterComponent={<Earlier pages={history} />}
      />
    </Page>
  );
}

function Receipt({ receipt, open, onPress }) {
  const { t, i18n } = useTranslation('account');
  const styles = useStyles();
  const { color } = useTheme();
  const isReturned = receipt.reason === 'purchase' && receipt.delta === 0;
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Card style={styles.receipt}>
      <Touchable aria-expanded={open} onPress={onPress}>
        <Row>
          <View style={styles.words}>
            <Label kind="strong" numberOfLines={2}>
              {receipt.title ??
                t(`reasons.${isReturned ? 'packRefunded' : receipt.reason}`)}
            </Label>
            <Label kind="small" color="muted">
              {formatMoment(receipt.createdAt, i18n.language)}
            </Label>
          </View>
          <Label kind="title" color={receipt.delta > 0 ? 'success' : 'text'}>
            {signed(receipt.delta)}
          </Label>
          <Chevron size={18} color={color.muted} />
        </Row>
      </Touchable>
      {isReturned && <Label kind="small">{t('packRefunded')}</Label>}
      {open && <Entries receipt={receipt} />}
    </Card>
  );
}

// A job's key names the segment that paid for its minute, and a watched video's the window.
const MINUTE_OF = { transcribe: minuteOfSegment, translate: minuteOfWindow };

function describeEntry(t, { reason, delta, refKey }, chargedFor) {
  const [, index] = /:(\d+)(?::refund)?$/.exec(refKey) ?? [];
  const minute = MINUTE_OF[chargedFor]?.(Number(index));
  const what = t(
    `reasons.${reason === 'refund' && delta < 0 ? 'takenBack' : reason}`,
  );
  return minute >= 0 && (reason === chargedFor || reason === 'refund')
    ? t('forMinute', {
        what,
        from: formatClock(60 * minute),
        to: formatClock(60 * (minute + 1)),
      })
    : what;
}

function Entries({ receipt: { group, reason } }) {
  const { t, i18n } = useTranslation('account');
  const [showsKeys, setShowsKeys] = useState(false);
  const styles = useStyles();
  const entries = useEntries(group);
  return (
    <>
      {entries.isPending && <Working message={t('loading')} />}
      <ErrorNotice error={entries.error} onRetry={entries.refetch} />
      {entries.data?.rows.map(entry => (
        <Row key={entry.id}>
          <View style={styles.words}>
            <Label kind="small">{describeEntry(t, entry, reason)}</Label>
            <Label kind="small" color="muted" selectable>
              {showsKeys
                ? entry.refKey
                : formatMoment(entry.createdAt, i18n.language)}
            </Label>
          </View>
          <Label color={entry.delta > 0 ? 'success' : 'text'}>
            {signed(entry.delta)}
          </Label>
        </Row>
      ))}
      <Earlier pages={entries} />
      <Button
        kind="quiet"
        title={t(showsKeys ? 'hideKeys' : 'showKeys')}
        onPress={() => setShowsKeys(!showsKeys)}
      />
    </>
  );
}

function Earlier({ pages }) {
  const { t } = useTranslation('account');
  return (
    pages.hasNextPage && (
      <Button
        kind="quiet"
        title={t('earlier')}
        busy={pages.isFetchingNextPage}
        onPress={() => pages.fetchNextPage()}
      />
    )
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { padding: space.gutter },
  receipt: { marginVertical: space.xs },
  words: { flex: 1 },
}));
