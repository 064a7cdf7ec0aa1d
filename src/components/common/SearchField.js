import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import { IconButton } from './IconButton';

export function SearchField(props) {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <Field
      hideLabel
      icon={Search}
      placeholder={label}
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={100}
      accessory={
        value !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            color="muted"
            label={t('clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
