import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { usePlayer } from '../../services/voice/playback';
import { locate, sentencesOf } from '../../services/voice/timeline';
import { themedStyles } from '../../theme';
import { Label, Touchable } from '../../components/common';

const spokenStart = ({ parts, position }) =>
  parts?.[locate(parts, position).index].start;

/** Text by sentence; it `follows` the one being spoken. `onPress(firstPart)` jumps to one. */
export function SpokenText({ text, parts, follows = false, onPress }) {
  const styles = useStyles();
  const list = useRef(null);
  const current = usePlayer(state => (follows ? spokenStart(state) : null));
  const rows = useMemo(
    () => (parts ? sentencesOf(text, parts) : [{ start: -1, text }]),
    [text, parts],
  );
  const index = rows.findIndex(({ start }) => start === current);
  useEffect(() => {
    if (index >= 0) {
      list.current.scrollToIndex({ index, animated: true, viewPosition: 0.3 });
    }
  }, [index]);
  const renderItem = ({ item }) => {
    const words = <Label kind="large">{item.text}</Label>;
    return parts ? (
      <Touchable
        aria-current={item.start === current}
        style={[styles.sentence, item.start === current && styles.spoken]}
        onPress={() => onPress(item.firstPart)}
      >
        {words}
      </Touchable>
    ) : (
      <View style={styles.sentence}>{words}</View>
    );
  };
  return (
    <FlashList
      ref={list}
      data={rows}
      extraData={current}
      renderItem={renderItem}
      keyExtractor={({ start }) => String(start)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      nestedScrollEnabled
    />
  );
}

const useStyles = themedStyles(({ color, radius, space }) => ({
  content: { padding: space.sm },
  sentence: {
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.control,
  },
  spoken: { backgroundColor: color.highlight },
}));
