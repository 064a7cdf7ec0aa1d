import { themedStyles } from '../../theme';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Label } from './Label';

export function EmptyCard({ icon, message, children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {icon && <IconBadge icon={icon} size={48} />}
      <Label color="muted" style={styles.message}>
        {message}
      </Label>
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { alignItems: 'center', paddingVertical: space.xl },
  message: { textAlign: 'center' },
}));
