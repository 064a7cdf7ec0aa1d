import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import Volume from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common';
import { useDesk } from '../../../hooks/useDesk';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { inBackground } from '../../../services/runner';
import { readTranscript } from '../../../services/transcript/reading';
import { themedStyles } from '../../../theme';
import { Tool } from '../editing/Tool';

export function NextSteps({ job: { id: jobId, title } }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const isTablet = useIsTablet();
  const navigation = useNavigation();
  const { editor, openSheet } = useDesk();
  const leaveFor = go => () =>
    inBackground(async () => {
      await editor.close({ resumes: false });
      await go();
    });
  const readAloud = async () => {
    const { lines } = await readTranscript(jobId);
    const text = lines.map(line => line.text).join('\n');
    navigation.navigate('ReadAloud', { text, title });
  };
  return (
    <View style={[styles.steps, !isTablet && styles.inRow]}>
      <View style={[styles.inRow, !isTablet && styles.others]}>
        <Tool
          icon={ListChecks}
          title={t('summary')}
          onPress={leaveFor(() => navigation.navigate('Summary', { jobId }))}
        />
        <Tool
          icon={Volume}
          title={t('listen')}
          aria-label={t('readAloud')}
          onPress={leaveFor(readAloud)}
        />
        <Tool
          icon={Clapperboard}
          title={t('tabs.Studio')}
          aria-label={t('openInStudio')}
          onPress={leaveFor(() => navigation.navigate('Editor', { jobId }))}
        />
      </View>
      <Button
        icon={Share}
        title={t('export')}
        onPress={leaveFor(() => openSheet('export'))}
      />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  steps: { flexDirection: 'column-reverse', gap: space.sm },
  inRow: { flexDirection: 'row' },
  others: { flex: 1, marginLeft: -space.sm },
}));
