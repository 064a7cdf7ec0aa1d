import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SUMMARY_FORMATS } from '../../../core/summaries';
import { Label, Touchable } from '../../components/common';
import { themedStyles, useTheme } from '../../theme';

export const FORMAT_ICONS = {
  highlights: Sparkles,
  paragraph: Pilcrow,
  bullets: List,
  qa: MessagesSquare,
  minutes: ClipboardList,
  actions: ListChecks,
};

export function FormatPicker({ format, onChange }) {
  const { t } = useTranslation('summary');
  const styles = useStyles();
  const { color } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('format')} style={styles.grid}>
      {SUMMARY_FORMATS.map(value => {
        const Icon = FORMAT_ICONS[value];
        const selected = value === format;
        const ink = selected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={selected}
            style={[styles.tile, selected && styles.selected]}
            onPress={() => onChange(value)}
          >
            <Icon size={20} color={color[ink]} strokeWidth={1.8} />
            <Label kind="tag" color={ink} style={styles.name}>
              {t(`formats.${value}`)}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: color.quiet,
  },
  selected: { backgroundColor: color.primary },
  name: { textAlign: 'center' },
}));
