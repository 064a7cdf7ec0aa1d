import { themedStyles } from '../../theme';
import { Card } from './Card';
import { Label } from './Label';

export function EmptyCard({ message, children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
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
