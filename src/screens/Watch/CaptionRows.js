import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { Label } from '../../components/common';
import { useIsTablet } from '../../hooks/useIsTablet';
import { pagesOf } from '../../services/watch/showing';
import { themedStyles, useTheme } from '../../theme';

function Rows({ name, kind, sentence, seconds, width }) {
  const styles = useStyles();
  const { type, space } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { [name]: text, start, end } = sentence;
  const rowWidth = Math.floor(
    (width - 2 * (space.sm + space.md)) / (type[kind].fontSize * fontScale),
  );
  const pages = useMemo(
    () => pagesOf(text, { start, end }, rowWidth),
    [text, start, end, rowWidth],
  );
  const page = pages.find(other => seconds < other.end) ?? pages.at(-1);
  return (
    <Label
      testID={name}
      kind={kind}
      color="onVideo"
      numberOfLines={2}
      adjustsFontSizeToFit
      style={styles.text}
    >
      {page?.text}
    </Label>
  );
}

/** The `sentence` over a picture `width` wide: as it was said, and translated. */
export function CaptionRows({ isLate, ...showing }) {
  const { t } = useTranslation('watch');
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { sentence } = showing;
  if (!sentence && !isLate) {
    return null;
  }
  return (
    <View style={styles.captions} aria-live="polite">
      {isLate ? (
        <Label color="onVideo">{t('translating')}</Label>
      ) : (
        <>
          {sentence.original !== sentence.translated && (
            <Rows
              name="original"
              kind={isTablet ? 'reading' : 'small'}
              {...showing}
            />
          )}
          <Rows
            name="translated"
            kind={isTablet ? 'hero' : 'heading'}
            {...showing}
          />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  captions: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: color.videoWash,
  },
  text: { textAlign: 'center' },
}));
