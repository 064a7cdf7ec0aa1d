import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  Label,
  Pill,
  Row,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { translate } from '../../i18n';
import { PurchaseService } from '../../services/account/PurchaseService';
import { confirm } from '../../stores/dialogs';
import { formatMoment, formatMoney } from '../../utils/format';

const TONES = {
  pending: 'waiting',
  paid: 'success',
  failed: 'danger',
  cancelled: 'neutral',
  refunded: 'neutral',
};

export const describePack = ({ credits, amountMinor, currency }) => ({
  credits: translate('credits', { count: credits }),
  price: amountMinor
    ? formatMoney(amountMinor, currency)
    : translate('account:free'),
});

export function OrderList({ purchases }) {
  const { t } = useTranslation('account');
  return (
    purchases.length > 0 && (
      <Card title={t('purchases')}>
        {purchases.map(purchase => (
          <Order key={purchase.id} purchase={purchase} />
        ))}
      </Card>
    )
  );
}

function Order({ purchase }) {
  const { t, i18n } = useTranslation('account');
  const { id, number, status, cancelled, createdAt } = purchase;
  const state = cancelled ? 'cancelled' : status;
  const cancel = useAction(async () => {
    const agreed = await confirm({
      title: t('cancelOrder.title', { number }),
      message: t('cancelOrder.message'),
      confirmLabel: t('cancelOrder.action'),
      cancelLabel: t('cancelOrder.keep'),
      danger: true,
    });
    if (agreed) {
      await PurchaseService.cancel(id);
    }
  });
  return (
    <View style={styles.order}>
      <Row spread wrap>
        <Label kind="strong">
          {Object.values(describePack(purchase)).join(' · ')}
        </Label>
        <Pill title={t(`purchaseStates.${state}`)} tone={TONES[state]} />
      </Row>
      <Label kind="small" color="muted" selectable>
        {`${t('orderNumber', { number })} · ${formatMoment(createdAt, i18n.language)}`}
      </Label>
      {['failed', 'refunded'].includes(state) && (
        <Label kind="small">{t(`nextSteps.${state}`, { number })}</Label>
      )}
      <ErrorNotice error={cancel.error} />
      {state === 'pending' && (
        <Button
          kind="quiet"
          title={t('cancelOrder.action')}
          busy={cancel.busy}
          onPress={() => cancel.run()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ order: { gap: 4 } });
