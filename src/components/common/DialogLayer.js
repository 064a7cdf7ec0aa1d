import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addDialogLayer, useDialogs } from '../../stores/dialogs';
import { themedStyles } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Label } from './Label';
import { Row } from './Row';

const ABOVE_TABS = 76;

/**
 * Draws `confirm()` and `toast()`. The root and every open sheet hold one,
 * because iOS presents a modal only from the topmost modal.
 */
export function DialogLayer() {
  const id = useId();
  const { question, note, layers } = useDialogs();
  useEffect(() => addDialogLayer(id), [id]);
  if (layers[layers.length - 1] !== id) {
    return null;
  }
  return (
    <>
      {note && <Note {...note} />}
      {question && <Question {...question} />}
    </>
  );
}

function Note({ message, actionLabel, close }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + ABOVE_TABS;
  return (
    <View pointerEvents="box-none" style={[styles.noteArea, { bottom }]}>
      <Row
        role="status"
        aria-live="polite"
        pointerEvents={actionLabel ? 'auto' : 'none'}
        style={styles.note}
      >
        <Label color="onPrimary" style={styles.noteText}>
          {message}
        </Label>
        {actionLabel && (
          <Button
            kind="quiet"
            title={actionLabel}
            onPress={() => close(true)}
          />
        )}
      </Row>
    </View>
  );
}

function Question({ title, message, confirmLabel, danger, answer }) {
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
              title={t('cancel')}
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
    </Modal>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  noteArea: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
  },
  note: {
    maxWidth: 520,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: color.primary,
  },
  noteText: { flexShrink: 1, paddingVertical: space.xs },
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
