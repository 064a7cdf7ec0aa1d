import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/common';
import { themedStyles } from '../../theme';

export function BalanceCard({ balance, caption, children }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View>
        <Label kind="overline" color="onHeroMuted">
          {t('balance')}
        </Label>
        <Label kind="display" color="onHero" testID="balance">
          {balance === null ? '…' : t('credits', { count: balance })}
        </Label>
        <Label kind="small" color="onHeroMuted">
          {caption}
        </Label>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  card: {
    gap: space.lg,
    padding: space.gutter,
    borderRadius: radius.hero,
    backgroundColor: color.hero,
  },
}));
