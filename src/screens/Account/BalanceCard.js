import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { HeroCard, Label } from '../../components/common';

export function BalanceCard({ balance, caption, children }) {
  const { t } = useTranslation('account');
  const title = (
    <>
      <Label kind="overline" color="onHeroMuted">
        {t('balance')}
      </Label>
      <Label kind="display" color="onHero" testID="balance">
        {balance === null ? '…' : t('credits', { count: balance })}
      </Label>
    </>
  );
  return (
    <HeroCard icon={Coins} title={title} detail={caption}>
      {children}
    </HeroCard>
  );
}
