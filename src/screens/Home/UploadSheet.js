import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  ErrorNotice,
  ItemRow,
  Label,
  Row,
  Sheet,
} from '../../components/common';
import { useUpload } from '../../hooks/useUpload';
import { useTheme } from '../../theme';

// The sheet stays open under the picker: iOS cannot show one while a modal closes.
function Sources({ onClose }) {
  const { t } = useTranslation('upload');
  const { color } = useTheme();
  const navigation = useNavigation();
  const { choose, busy, error } = useUpload(jobId => {
    onClose();
    navigation.navigate('Transcript', { jobId });
  });
  return (
    <>
      <ErrorNotice error={error} />
      <ItemRow
        icon={Images}
        tone="violet"
        title={t('gallery')}
        disabled={busy}
        onPress={() => choose('gallery')}
      />
      <ItemRow
        icon={FolderOpen}
        tone="info"
        title={t('files')}
        detail={t('filesDetail')}
        disabled={busy}
        onPress={() => choose('files')}
      />
      {busy && (
        <Row role="status">
          <ActivityIndicator color={color.text} />
          <Label>{t('checking')}</Label>
        </Row>
      )}
      <Label kind="small" color="muted">
        {t('terms')}
      </Label>
    </>
  );
}

export function UploadSheet({ visible, onClose }) {
  const { t } = useTranslation('upload');
  return (
    <Sheet visible={visible} title={t('title')} onClose={onClose}>
      <Sources onClose={onClose} />
    </Sheet>
  );
}
