import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useDialogs } from '../../stores/dialogs';
import { themedStyles } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Label } from './Label';
import { Row } from './Row';
import { TapGuard } from './TapGuard';

/**
 * Draws `confirm()`. The root and every open sheet hold one, because iOS
 * presents a modal only from the topmost modal.
 */
export function DialogLayer({ id = 'root' }) {
  const question = useDialogs(dialogs => dialogs.question);
  return (
    useIsTopLayer(id) && (
      <>
        <TapGuard />
        {question && <Question {...question} />}
      </>
    )
  );
}

export const useIsTopLayer = (id = 'root') =>
  useDialogs(({ layers }) => (layers[layers.length - 1] ?? 'root') === id);

function Question({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  answer,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
        <Card title={title} style={styles.question}>
          {message ? <Label color="muted">{message}</Label> : null}
          <Row wrap style={styles.answers}>
            <Button
              kind="quiet"
              title={cancelLabel ?? t('cancel')}
              onPress={() => answer(false)}
            />
            <Button
              kind={danger ? 'danger' : 'filled'}
              title={confirmLabel}
              onPress={() => answer(true)}
            />
          </Row>
        </Card>
      </View>
      <TapGuard />
    </Modal>
  );
}

const useStyles = themedStyles(({ color, space }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: color.scrim,
  },
  question: { width: '100%', maxWidth: 420, padding: space.gutter },
  answers: { justifyContent: 'flex-end' },
}));
