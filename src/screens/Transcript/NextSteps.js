import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import Volume from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, OptionSheet, Touchable } from '../../components/common';
import { readTranscript } from '../../services/jobs';
import {
  EXPORT_FORMATS,
  exportTranscript,
} from '../../services/jobs/transcriptExport';
import { inBackground } from '../../services/resume';
import { themedStyles, useTheme } from '../../theme';

export function NextSteps({ job: { id: jobId, title } }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { color } = useTheme();
  const navigation = useNavigation();
  const [exporting, setExporting] = useState(false);
  const readAloud = async () => {
    const { lines } = await readTranscript(jobId);
    const text = lines.map(line => line.text).join('\n');
    navigation.navigate('ReadAloud', { text, title });
  };
  const steps = [
    [ListChecks, t('summary'), () => navigation.navigate('Summary', { jobId })],
    [Volume, t('readAloud'), () => inBackground(readAloud)],
    [
      Clapperboard,
      t('openInStudio'),
      () => navigation.navigate('Editor', { jobId }),
    ],
    [Share, t('export'), () => setExporting(true)],
  ];
  return (
    <View style={styles.bar}>
      {steps.map(([Icon, name, onPress]) => (
        <Touchable key={name} style={styles.step} onPress={onPress}>
          <Icon size={20} color={color.text} strokeWidth={1.8} />
          <Label kind="tag" style={styles.name}>
            {name}
          </Label>
        </Touchable>
      ))}
      <OptionSheet
        visible={exporting}
        title={t('export')}
        options={EXPORT_FORMATS.map(value => ({
          value,
          title: value.toUpperCase(),
          detail: t(`formats.${value}`),
        }))}
        onSelect={format => inBackground(() => exportTranscript(jobId, format))}
        onClose={() => setExporting(false)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  bar: { flexDirection: 'row', marginHorizontal: -space.md },
  step: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.xs },
  name: { textAlign: 'center' },
}));
