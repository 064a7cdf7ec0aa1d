import BookPlus from 'lucide-react-native/icons/book-plus';
import ReplaceAll from 'lucide-react-native/icons/replace-all';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton, Label } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useDesk, useEditor } from '../../../hooks/useDesk';
import { useCorrection, useHomophones } from '../../../hooks/useLineOffers';
import { inBackground } from '../../../services/runner';
import { replaceMatches } from '../../../services/transcript/edits';
import { themedStyles } from '../../../theme';
import { SmallButton } from '../SmallButton';

function Strip({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

function ReplaceOthers({ correction: { wrong, right, written, others } }) {
  const { t } = useTranslation('transcript');
  const { jobId, editor } = useDesk();
  const replace = useAction(() =>
    inBackground(async () => {
      await editor.save();
      await replaceMatches(jobId, others, right, written);
      editor.refocus();
    }),
  );
  return (
    others.length > 0 && (
      <SmallButton
        icon={ReplaceAll}
        tone="info"
        title={t('replaceOthers', { count: others.length, wrong, right })}
        onPress={() => replace.run()}
      />
    )
  );
}

function KeepTerm({ correction: { right: term, written } }) {
  const { t } = useTranslation('transcript');
  const { editor, openSheet } = useDesk();
  const ask = () => {
    editor.forgetCorrection();
    openSheet('term', { term });
  };
  return (
    !written && (
      <SmallButton
        icon={BookPlus}
        title={t('offerTerm', { term })}
        onPress={ask}
      />
    )
  );
}

/** While editing: same-sounding words, and what the last correction could also do. */
export function Offers({ lines }) {
  const { t } = useTranslation('transcript');
  const { editor } = useDesk();
  const correction = useCorrection(lines);
  const offers = useHomophones();
  const isJustCorrected = useEditor(
    ({ draft, selection }) =>
      correction &&
      selection?.from === selection?.to &&
      draft.includes(correction.right),
  );
  return (
    <Strip>
      {correction && <ReplaceOthers correction={correction} />}
      {isJustCorrected && <KeepTerm correction={correction} />}
      {offers.map(offer => (
        <SmallButton
          key={`${offer.from} ${offer.text}`}
          kind="reading"
          title={offer.text}
          onPress={() => editor.choose(offer)}
        />
      ))}
      {offers.length === 0 && !isJustCorrected && (
        <Label kind="small" color="muted">
          {t('offersHint')}
        </Label>
      )}
    </Strip>
  );
}

/** The last correction's offers stay after editing, until they are taken or put away. */
export function CorrectionOffer({ lines }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { editor } = useDesk();
  const correction = useCorrection(lines);
  return (
    correction &&
    (correction.others.length > 0 || !correction.written) && (
      <View style={styles.after}>
        <Strip>
          <ReplaceOthers correction={correction} />
          <KeepTerm correction={correction} />
        </Strip>
        <IconButton
          icon={X}
          iconSize={18}
          color="muted"
          label={t('dismissOffer')}
          onPress={editor.forgetCorrection}
        />
      </View>
    )
  );
}

const useStyles = themedStyles(({ color, size, space }) => ({
  strip: { alignItems: 'center', gap: 6, minHeight: size.touch },
  after: {
    flexDirection: 'row',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    borderTopWidth: 1,
    borderColor: color.border,
  },
}));
