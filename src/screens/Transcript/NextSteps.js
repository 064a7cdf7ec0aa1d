import { useNavigation } from '@react-navigation/native';
import Captions from 'lucide-react-native/icons/captions';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import Volume from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, OptionSheet } from '../../components/common';
import { useIsTablet } from '../../hooks/useIsTablet';
import { readTranscript } from '../../services/jobs';
import {
  EXPORT_FORMATS,
  exportTranscript,
} from '../../services/transcript/exporting';
import { inBackground } from '../../services/resume';
import { themedStyles } from '../../theme';

const TEXT = { icon: FileText, tone: 'info' };
const SUBTITLES = { icon: Captions, tone: 'orange' };

export function NextSteps({ job: { id: jobId, title } }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const isTablet = useIsTablet();
  const navigation = useNavigation();
  const [exporting, setExporting] = useState(false);
  const readAloud = async () => {
    const { lines } = await readTranscript(jobId);
    const text = lines.map(line => line.text).join('\n');
    navigation.navigate('ReadAloud', { text, title });
  };
  const others = [
    [Volume, t('readAloud'), () => inBackground(readAloud)],
    [
      Clapperboard,
      t('openInStudio'),
      () => navigation.navigate('Editor', { jobId }),
    ],
    [Share, t('export'), () => setExporting(true)],
  ];
  return (
    <View style={[styles.steps, !isTablet && styles.inRow]}>
      <Button
        icon={ListChecks}
        title={t('summary')}
        style={!isTablet && styles.fill}
        onPress={() => navigation.navigate('Summary', { jobId })}
      />
      {others.map(([icon, name, onPress]) =>
        isTablet ? (
          <Button key={name} kind="quiet" title={name} {...{ icon, onPress }} />
        ) : (
          <IconButton
            key={name}
            label={name}
            iconSize={20}
            style={styles.square}
            {...{ icon, onPress }}
          />
        ),
      )}
      <OptionSheet
        visible={exporting}
        title={t('export')}
        options={EXPORT_FORMATS.map(value => ({
          value,
          ...(value === 'txt' ? TEXT : SUBTITLES),
          title: value.toUpperCase(),
          detail: t(`formats.${value}`),
        }))}
        onSelect={format => inBackground(() => exportTranscript(jobId, format))}
        onClose={() => setExporting(false)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  steps: { gap: space.sm },
  inRow: { flexDirection: 'row' },
  fill: { flex: 1 },
  square: { borderRadius: radius.control, backgroundColor: color.quiet },
}));
