import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { countCharacters, splitForSpeech } from '../../../core/speechText';
import { IconButton, Label, Notice } from '../../components/common';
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

function Parts({ piece, count, onTurn }) {
  const { t } = useTranslation('voice');
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('previousPart')}
        disabled={piece === 0}
        onPress={() => onTurn(piece - 1)}
      />
      <Label kind="small" color="muted" testID="part">
        {t('partOf', { part: piece + 1, of: count })}
      </Label>
      <IconButton
        icon={ChevronRight}
        label={t('nextPart')}
        disabled={piece === count - 1}
        onPress={() => onTurn(piece + 1)}
      />
    </>
  );
}

export function ReadAloudScreen({ route }) {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { text, title } = route.params;
  const texts = useMemo(() => splitForSpeech(text), [text]);
  const length = useMemo(() => countCharacters(text), [text]);
  return (
    <Speaking title={t('readAloud')} texts={texts}>
      {({ spoken, price, piece, turnTo }) => (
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
                {texts.length > 1 && (
                  <Parts piece={piece} count={texts.length} onTurn={turnTo} />
                )}
              </>
            }
          >
            {spoken || (
              <ScrollView nestedScrollEnabled>
                <Label kind="large" style={styles.text}>
                  {texts[piece]}
                </Label>
              </ScrollView>
            )}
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
