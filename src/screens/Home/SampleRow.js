import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, ItemRow } from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { addSample } from '../../services/sample';

export function SampleRow() {
  const { t } = useTranslation('home', { keyPrefix: 'sample' });
  const navigation = useNavigation();
  const open = useAction(async () =>
    navigation.navigate('Transcript', { jobId: await addSample() }),
  );
  return (
    <>
      <ItemRow
        icon={Play}
        tone="success"
        title={t('title')}
        detail={t(open.busy ? 'opening' : 'detail')}
        disabled={open.busy}
        onPress={() => open.run()}
      />
      <ErrorNotice error={open.error} />
    </>
  );
}
