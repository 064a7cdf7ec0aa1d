import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseSeconds, secondsText } from '../../../core/studio/drafts';
import { Field, IconButton, Row } from '../../components/common';
import { translate } from '../../i18n';
import { confirm } from '../../stores/dialogs';

const STEP_SEC = 0.1;

function TimeField({ label, text, problem, onChange }) {
  const { t } = useTranslation('studio');
  const seconds = parseSeconds(text) || 0;
  const stepper = (icon, name, step) => (
    <IconButton
      icon={icon}
      label={t(name, { label })}
      disabled={step < 0 && seconds <= 0}
      onPress={() => onChange(secondsText(Math.max(0, seconds + step)))}
    />
  );
  return (
    <Field
      label={label}
      value={text}
      inputMode="decimal"
      selectTextOnFocus
      error={
        problem &&
        t(`refused.${problem.code}`, { min: problem.min, max: problem.max })
      }
      onChangeText={onChange}
      style={styles.field}
      inputStyle={styles.input}
      accessory={
        <>
          {stepper(Minus, 'earlier', -STEP_SEC)}
          {stepper(Plus, 'later', STEP_SEC)}
        </>
      }
    />
  );
}

/** A field for each time in `draft`, labelled from the strings under `labels`. */
export function TimeFields({ labels, draft, problems, onChange }) {
  const { t } = useTranslation('studio');
  return (
    <Row wrap>
      {Object.entries(draft).map(([name, text]) => (
        <TimeField
          key={name}
          label={t(`${labels}.${name}`)}
          text={text}
          problem={problems?.[name]}
          onChange={next => onChange({ ...draft, [name]: next })}
        />
      ))}
    </Row>
  );
}

/** Asks whether to leave a sheet whose times cannot be saved. */
export const mayDiscard = () =>
  confirm({
    title: translate('discardTitle'),
    confirmLabel: translate('discard'),
    danger: true,
  });

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 160, alignSelf: 'flex-start' },
  input: { paddingRight: 0 },
});
