import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  Label,
  Notice,
  Page,
  Pill,
  Row,
  Working,
  WorkNotice,
} from '../../components/common';
import { WaitingWork } from '../../components/library/WaitingWork';
import { usePurchases } from '../../hooks/usePurchases';
import { NEXT_ORDER } from '../../services/account/PurchaseService';
import { confirm } from '../../stores/dialogs';
import { formatMoment, formatMoney } from '../../utils/format';
import { BalanceCard } from './BalanceCard';

const TONES = {
  pending: 'waiting',
  paid: 'success',
  failed: 'danger',
  refunded: 'neutral',
};

export function TopUpScreen() {
  const { t, i18n } = useTranslation('account');
  const { balance, offer, purchases, buy, isOrdering } = usePurchases();
  const describe = ({ credits, amountMinor, currency }) => ({
    credits: t('credits', { count: credits }),
    price: amountMinor ? formatMoney(amountMinor, currency) : t('free'),
  });
  const order = async pack => {
    const agreed = await confirm({
      title: t('orderTitle', describe(pack)),
      message: t('howToPay'),
      confirmLabel: t('order'),
    });
    if (agreed) {
      buy.run(pack.id);
    }
  };
  return (
    <Page title={t('topUp')} showing={purchases.length}>
      <BalanceCard balance={balance} caption={t('prices')} />
      <ErrorNotice error={offer.error} onRetry={offer.refetch} />
      <ErrorNotice error={buy.error} />
      <WorkNotice {...NEXT_ORDER} />
      {purchases.some(({ status }) => status === 'pending') && (
        <Notice message={t('awaitingPayment')} />
      )}
      <WaitingWork />
      {offer.isLoading && <Working message={t('loading')} />}
      {offer.data && (
        <Card title={t('packs')}>
          {offer.data.packs.map(pack => (
            <Row key={pack.id} spread>
              <Label kind="large">{describe(pack).credits}</Label>
              <Button
                kind="outline"
                title={describe(pack).price}
                aria-label={t('orderTitle', describe(pack))}
                disabled={buy.busy || isOrdering}
                style={styles.price}
                onPress={() => order(pack)}
              />
            </Row>
          ))}
          <Label kind="small" color="muted" selectable>
            {offer.data.paymentNote ?? t('howToPay')}
          </Label>
        </Card>
      )}
      {purchases.length > 0 && (
        <Card title={t('purchases')}>
          {purchases.map(purchase => (
            <View key={purchase.id}>
              <Row spread>
                <Label kind="strong">
                  {Object.values(describe(purchase)).join(' · ')}
                </Label>
                <Pill
                  title={t(`purchaseStates.${purchase.status}`)}
                  tone={TONES[purchase.status]}
                />
              </Row>
              <Label kind="small" color="muted" selectable>
                {`${formatMoment(purchase.createdAt, i18n.language)}\n${purchase.id}`}
              </Label>
            </View>
          ))}
        </Card>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ price: { minWidth: 120 } });
