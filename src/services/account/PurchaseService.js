import { fetchPacks, fetchPurchases, postPurchase } from '../../api/account';
import { getPreference, setPreference } from '../../stores/preferences';
import { newId } from '../device/ids';
import { refreshCredits } from '../queryClient';

/** Purchases are confirmed by the server's operator; no billing library is involved. */
export const PurchaseService = {
  listPacks: fetchPacks,

  listPurchases: async () => (await fetchPurchases()).purchases,

  /** The id is kept until the server answers, so a lost reply makes no second order. */
  async buy(packId) {
    const key = `unansweredPurchase:${packId}`;
    const purchaseId = getPreference(key) ?? newId();
    await setPreference(key, purchaseId);
    const { purchase } = await postPurchase({ purchaseId, packId });
    await setPreference(key, undefined);
    refreshCredits();
    return purchase;
  },
};
