import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import { formatMoment } from '../../utils/format';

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
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Card style={styles.receipt}>
      <Touchable aria-expanded={open} onPress={onPress}>
        <Row>
          <View style={styles.words}>
            <Label kind="strong" numberOfLines={2}>
              {receipt.title ?? t(`reasons.${receipt.reason}`)}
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
      {open && <Entries group={receipt.group} />}
    </Card>
  );
}

function Entries({ group }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const entries = useEntries(group);
  return (
    <>
      {entries.isPending && <Working message={t('loading')} />}
      <ErrorNotice error={entries.error} onRetry={entries.refetch} />
      {entries.data?.rows.map(entry => (
        <Row key={entry.id}>
          <View style={styles.words}>
            <Label kind="small">{t(`reasons.${entry.reason}`)}</Label>
            <Label kind="small" color="muted" selectable>
              {entry.refKey}
            </Label>
          </View>
          <Label color={entry.delta > 0 ? 'success' : 'text'}>
            {signed(entry.delta)}
          </Label>
        </Row>
      ))}
      <Earlier pages={entries} />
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
