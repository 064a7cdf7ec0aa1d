import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tapTargets } from '../../../core/studio/tapTargets';
import { pause } from '../../stores/editor';
import { themedStyles, useTheme } from '../../theme';
import { Label, OptionSheet, Touchable } from '../../components/common';
import { spanText } from './preciseClock';

const NARROWEST_TITLED = 24;

const partsOn = (page, blocks) =>
  blocks
    .filter(({ start, end }) => end > page.start && start < page.end)
    .map(block => ({
      ...block,
      key: `${block.id}:${block.start}`,
      times: spanText(block),
      start: Math.max(block.start, page.start),
      end: Math.min(block.end, page.end),
    }));

/** A track's `[{id, start, end, title, onPress}]`, drawn to scale inside thumb-sized targets. */
export function Lane({ name, tone, blocks, page }) {
  const { t } = useTranslation('studio');
  const styles = useStyles();
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const [crowd, setCrowd] = useState(null);
  const { text: borderColor, tint: backgroundColor } = theme.tone[tone];
  const pointsPerSec = width / (page.end - page.start);
  const targets = width
    ? tapTargets(partsOn(page, blocks), page, theme.size.touch / pointsPerSec)
    : [];
  const place = ({ start, end }, within) => ({
    left: (start - within.start) * pointsPerSec,
    width: (end - start) * pointsPerSec,
  });
  const describe = parts =>
    parts.length > 1
      ? t('crowdedBlocks', { times: parts[0].times, more: parts.length - 1 })
      : parts[0].times;
  function press(parts) {
    if (parts.length > 1) {
      pause();
      setCrowd(parts);
    } else {
      parts[0].onPress();
    }
  }
  return (
    <View
      style={styles.lane}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {blocks.length === 0 && (
        <Label kind="small" color="muted" numberOfLines={1} style={styles.name}>
          {name}
        </Label>
      )}
      {targets.map(target => (
        <Touchable
          key={target.blocks[0].key}
          aria-label={`${name}, ${describe(target.blocks)}`}
          style={[styles.placed, place(target, page)]}
          onPress={() => press(target.blocks)}
        >
          {target.blocks.map(block => (
            <View
              key={block.key}
              style={[
                styles.placed,
                styles.block,
                { borderColor, backgroundColor, ...place(block, target) },
              ]}
            >
              {place(block, target).width >= NARROWEST_TITLED && (
                <Label
                  kind="tag"
                  color={tone}
                  numberOfLines={1}
                  style={styles.title}
                >
                  {block.title}
                </Label>
              )}
            </View>
          ))}
        </Touchable>
      ))}
      {crowd && (
        <OptionSheet
          title={name}
          options={crowd.map(({ title, times }, value) => ({
            value,
            title,
            detail: times,
          }))}
          onSelect={index => crowd[index].onPress()}
          onClose={() => setCrowd(null)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ color, size, space }) => ({
  lane: {
    flex: 1,
    height: size.touch,
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: color.quiet,
  },
  name: { paddingHorizontal: space.sm },
  placed: { position: 'absolute', top: 0, bottom: 0 },
  block: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 6,
    // Its ends may lie in a neighbour's target.
    pointerEvents: 'none',
  },
  title: { marginHorizontal: space.xs },
}));
