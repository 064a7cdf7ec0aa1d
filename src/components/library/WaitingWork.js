import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useWaitingWork } from '../../hooks/useWork';
import { inBackground, resumeWork, setAside } from '../../services/runner';
import { Button, Card, ErrorNotice, IconButton, Label, Row } from '../common';

/** What was refused for want of credit, with its total, and one tap to resume it. */
export function WaitingWork({ offersTopUp = false }) {
  const { t } = useTranslation('work');
  const navigation = useNavigation();
  const { balance, items: all = [] } = useWaitingWork();
  const items = all.filter(item => !item.isSetAside && !item.isLive);
  const resume = useAction(() => Promise.all(items.map(resumeWork)));
  if (items.length === 0 || balance === null) {
    return null;
  }
  const credits = count => t('credits', { count });
  const total = items.reduce((sum, item) => sum + item.credits, 0);
  const price = credits(total);
  const canResume = items.some(item => item.isAffordable);
  return (
    <Card title={t(canResume ? 'waiting.ready' : 'waiting.title')}>
      {items.map(item => (
        <Row key={`${item.kind} ${item.id}`}>
          <View style={styles.words}>
            <Label kind="strong" numberOfLines={1}>
              {item.title}
            </Label>
            <Label kind="small" color="muted">
              {`${t(`waiting.kinds.${item.kind}`)} · ${credits(item.credits)}`}
            </Label>
          </View>
          <IconButton
            icon={X}
            iconSize={18}
            color="muted"
            repeatable={false}
            label={t('waiting.setAside', { title: item.title })}
            onPress={() => inBackground(() => setAside(item))}
          />
        </Row>
      ))}
      {total > balance && (
        <Label color="muted">{t('waiting.short', { price, balance })}</Label>
      )}
      <ErrorNotice error={resume.error} />
      {canResume && (
        <Button
          title={t('waiting.resumeAll', { price })}
          busy={resume.busy}
          onPress={() => resume.run()}
        />
      )}
      {offersTopUp && total > balance && (
        <Button
          kind={canResume ? 'quiet' : 'filled'}
          title={t('topUp')}
          onPress={() => navigation.navigate('TopUp')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
