import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { Label } from './Label';
import { Row } from './Row';

export function Working({ message }) {
  return (
    <Row role="status">
      <ActivityIndicator color={useTheme().color.muted} />
      <Label color="muted" style={styles.message}>
        {message}
      </Label>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
