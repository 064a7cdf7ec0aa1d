import SpellCheck from 'lucide-react-native/icons/spell-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/common';
import { useDesk } from '../../hooks/useDesk';
import { useIsTablet } from '../../hooks/useIsTablet';
import { usePreference } from '../../hooks/usePreference';
import { themedStyles } from '../../theme';
import { Segments } from './Segments';
import { SmallButton } from './SmallButton';

export function WordingSwitch() {
  const { t } = useTranslation('transcript');
  const { editor } = useDesk();
  const [written, setWritten] = usePreference('writtenChinese');
  return (
    <Segments
      label={t('wording')}
      options={[
        { value: false, title: '口語', label: t('spoken') },
        { value: true, title: '書面語', label: t('written') },
      ]}
      selected={written}
      onSelect={value => {
        editor.close({ resumes: false });
        setWritten(value);
      }}
    />
  );
}

/** Goes through the doubtful words. They are checked against the sound, and so only as spoken. */
export function DoubtButton({ lines }) {
  const { t } = useTranslation('transcript');
  const { editor } = useDesk();
  const [written] = usePreference('writtenChinese');
  const count = lines.reduce((sum, line) => sum + line.doubts, 0);
  return (
    count > 0 &&
    !written && (
      <SmallButton
        repeatable
        icon={SpellCheck}
        tone="waiting"
        title={String(count)}
        aria-label={t('nextDoubt', { count })}
        onPress={() => editor.nextDoubt()}
      />
    )
  );
}

export function ToolStrip({ lines, people }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { openSheet } = useDesk();
  return (
    <Row style={styles.strip}>
      <WordingSwitch />
      <View style={styles.fill} />
      <DoubtButton lines={lines} />
      {!useIsTablet() && (
        <SmallButton
          icon={Users}
          title={String(people.length)}
          aria-label={t('speakers')}
          onPress={() => openSheet('speakers')}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ color, space }) => ({
  strip: {
    gap: 6,
    paddingHorizontal: space.gutter,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: color.border,
  },
  fill: { flex: 1 },
}));
