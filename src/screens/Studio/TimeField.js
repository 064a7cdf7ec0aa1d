import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { roundMs } from '../../../core/captions/lines';
import { clamp } from '../../../core/studio/project';
import { Field, IconButton } from '../../components/common';

const STEP_SEC = 0.1;

const shown = seconds => String(Math.round(seconds * 100) / 100);

// Some keypads give a decimal comma, and Chinese ones full-width digits.
const parse = text =>
  text.trim() ? Number(text.normalize('NFKC').replace(/[,。]/, '.')) : NaN;

/** Seconds within `limits`, typed or stepped. They are shown with `shift` added. */
export function TimeField({ label, value, limits, shift = 0, onChange }) {
  const { t } = useTranslation('studio');
  const [typed, setTyped] = useState(null);
  const [min, max] = limits.map(limit => Number(shown(limit + shift)));
  const isAllowed = text => parse(text) >= min && parse(text) <= max;
  const change = seconds => onChange(roundMs(clamp(seconds, ...limits)));
  const stepper = (icon, name, step, atLimit) => (
    <IconButton
      icon={icon}
      label={t(name, { label })}
      disabled={atLimit}
      onPress={() => {
        setTyped(null);
        change(value + step);
      }}
    />
  );
  return (
    <Field
      label={label}
      value={typed ?? shown(value + shift)}
      inputMode="decimal"
      selectTextOnFocus
      error={typed !== null && !isAllowed(typed) && t('between', { min, max })}
      onChangeText={text => {
        setTyped(text);
        if (isAllowed(text)) {
          change(parse(text) - shift);
        }
      }}
      onBlur={() => typed !== null && isAllowed(typed) && setTyped(null)}
      style={styles.field}
      inputStyle={styles.input}
      accessory={
        <>
          {stepper(Minus, 'earlier', -STEP_SEC, value <= roundMs(limits[0]))}
          {stepper(Plus, 'later', STEP_SEC, value >= roundMs(limits[1]))}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 160, alignSelf: 'flex-start' },
  input: { paddingRight: 0 },
});
