import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { countCharacters, splitForSpeech } from '../../../core/speechText';
import { Label, Notice } from '../../components/common';
import { Speaking } from './Speaking';
import { TextPanel } from './TextPanel';
import { useBalance } from '../../hooks/useCredits';
import { themedStyles } from '../../theme';

function Price({ price, length, parts }) {
  const { t } = useTranslation('voice');
  const balance = useBalance();
  const isShort = balance !== null && balance < price;
  const lines = [
    t(parts > 1 ? 'lengthInParts' : 'length', { length, parts }),
    isShort && t('balanceIs', { balance: t('credits', { count: balance }) }),
  ];
  return (
    <Notice
      role="status"
      tone={isShort ? 'waiting' : 'info'}
      title={
        price
          ? t('totalPrice', { price: t('credits', { count: price }) })
          : t('paidFor')
      }
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

export function ReadAloudScreen({ route }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { text, title } = route.params;
  const texts = useMemo(() => splitForSpeech(text), [text]);
  const length = useMemo(() => countCharacters(text), [text]);
  return (
    <Speaking
      title={t('readAloud')}
      playerKey={text}
      subject={title}
      texts={texts}
    >
      {({ price, piece, pieces }) => (
        <>
          <Price price={price} length={length} parts={texts.length} />
          <TextPanel
            toolbar={
              <>
                <Label
                  kind="small"
                  color="muted"
                  numberOfLines={1}
                  style={styles.title}
                >
                  {title}
                </Label>
                {pieces}
              </>
            }
          >
            <ScrollView nestedScrollEnabled>
              <Label kind="large" style={styles.text}>
                {texts[piece]}
              </Label>
            </ScrollView>
          </TextPanel>
        </>
      )}
    </Speaking>
  );
}

const useStyles = themedStyles(({ space }) => ({
  title: { flex: 1, marginHorizontal: space.md },
  text: { padding: space.lg },
}));
