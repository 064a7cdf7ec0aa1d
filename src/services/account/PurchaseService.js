import {
  deletePurchase,
  fetchPacks,
  fetchPurchases,
  postPurchase,
} from '../../api/account';
import { pause } from '../../utils/clock';
import { newId } from '../device/ids';
import { refreshCredits } from '../queryClient';
import { readWork, startWork } from '../runner';

const PAYMENT_CHECK_MS = 4000;

/** One order is on its way at a time, as this piece of work. */
export const NEXT_ORDER = { kind: 'order', id: 'next' };

/** Purchases are confirmed by the server's operator; no billing library is involved. */
export const PurchaseService = {
  listPacks: fetchPacks,

  listPurchases: async signal => (await fetchPurchases(signal)).purchases,

  /** Resolves once the order is stored. An unanswered one keeps its id, so it is made once. */
  async buy(packId) {
    const { kind, id } = NEXT_ORDER;
    const earlier = (await readWork(kind, id))?.input;
    const input =
      earlier?.packId === packId ? earlier : { purchaseId: newId(), packId };
    await startWork(kind, id, { input });
  },

  cancel: purchaseId => deletePurchase(purchaseId).finally(refreshCredits),
};

export const orderKind = {
  name: NEXT_ORDER.kind,
  async run({ input, signal }) {
    await postPurchase(input, signal);
    refreshCredits();
  },
};

/** Watches pending orders, made on any device, since the operator may settle one at any moment. */
export const paymentKind = {
  name: 'payment',
  follows: orderKind.name,
  neverGivesUp: true,
  unfinished: async () => [{ id: 'pending' }],
  async run({ signal, advanced }) {
    let pending = null;
    for (;;) {
      const purchases = await PurchaseService.listPurchases(signal);
      await advanced();
      const before = pending;
      pending = purchases.filter(({ status }) => status === 'pending').length;
      if (pending !== before) {
        refreshCredits();
      }
      if (pending === 0) {
        return;
      }
      await pause(PAYMENT_CHECK_MS, signal);
    }
  },
};
