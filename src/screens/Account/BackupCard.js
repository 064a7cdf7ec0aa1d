import { useTranslation } from 'react-i18next';
import { Card, Label, Pill, Row, WorkNotice } from '../../components/common';
import { useWork } from '../../hooks/useWork';
import { BACKUP, NEWS } from '../../services/backup';

export function BackupCard() {
  const { t } = useTranslation('account', { keyPrefix: 'backup' });
  const sending = useWork(BACKUP.kind, BACKUP.id);
  const news = useWork(NEWS.kind, NEWS.id);
  const troubled = (sending?.error && BACKUP) || (news?.error && NEWS);
  return (
    <Card>
      <Row spread wrap>
        <Label kind="heading" role="heading">
          {t('title')}
        </Label>
        <Pill
          title={t(sending || troubled ? 'waiting' : 'current')}
          tone={sending || troubled ? 'waiting' : 'success'}
        />
      </Row>
      <Label color="muted">{t('kept')}</Label>
      <Label color="muted">{t('notKept')}</Label>
      {troubled && <WorkNotice {...troubled} />}
    </Card>
  );
}
