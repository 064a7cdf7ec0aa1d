import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { jobPrice } from '../../../core/prices';
import {
  Button,
  Card,
  ErrorNotice,
  Label,
  Notice,
  Page,
  Row,
  Working,
  WorkNotice,
} from '../../components/common';
import { WaitingWork } from '../../components/library/WaitingWork';
import { usePurchases } from '../../hooks/usePurchases';
import { NEXT_ORDER } from '../../services/account/PurchaseService';
import { confirm } from '../../stores/dialogs';
import { BalanceCard } from './BalanceCard';
import { describePack, OrderList } from './OrderList';

const CREDITS_PER_HOUR = jobPrice(3600);

export function TopUpScreen() {
  const { t } = useTranslation('account');
  const { balance, offer, purchases, buy, isOrdering } = usePurchases();
  const howToPay = [
    offer.data?.paymentNote ?? t('noPaymentNote'),
    t('howToPay'),
  ].join('\n');
  const pending = purchases.filter(({ status }) => status === 'pending');
  const order = async pack => {
    const agreed = await confirm({
      title: t('orderTitle', describePack(pack)),
      message: howToPay,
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
      {pending.length > 0 && (
        <Notice
          title={t('awaitingPayment', {
            count: pending.length,
            numbers: pending.map(({ number }) => number).join(', '),
          })}
          message={howToPay}
        />
      )}
      <WaitingWork />
      {offer.isLoading && <Working message={t('loading')} />}
      {offer.data && (
        <Card title={t('packs')}>
          {offer.data.packs.map(pack => (
            <Row key={pack.id} spread>
              <View style={styles.pack}>
                <Label kind="large">{describePack(pack).credits}</Label>
                <Label kind="small" color="muted">
                  {t('hours', { count: pack.credits / CREDITS_PER_HOUR })}
                </Label>
              </View>
              <Button
                kind="outline"
                title={describePack(pack).price}
                aria-label={t('orderTitle', describePack(pack))}
                disabled={buy.busy || isOrdering}
                style={styles.price}
                onPress={() => order(pack)}
              />
            </Row>
          ))}
          <Label kind="small" color="muted" selectable>
            {howToPay}
          </Label>
        </Card>
      )}
      <OrderList purchases={purchases} />
    </Page>
  );
}

const styles = StyleSheet.create({
  pack: { flex: 1 },
  price: { minWidth: 120 },
});
