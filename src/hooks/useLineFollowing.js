import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MARGIN_SEC } from '../services/transcript/player';
import { useDesk, usePlayer, useView } from './useDesk';

// Scrolling this soon after our own is ours, and the person's holds the text still for this long.
const SETTLE_MS = 900;
const PLACE_ON_SCREEN = 0.25;

/**
 * Keeps the line being played in sight until the person scrolls away from it, and
 * brings any sought line into sight. `listProps` are for the FlashList of `rows`.
 */
export function useLineFollowing(lines, rows) {
  const { player, editor, view } = useDesk();
  const list = useRef(null);
  const scrolledAt = useRef({ byUs: 0, byHand: 0 });
  const [isLoaded, setLoaded] = useState(false);
  const [isAway, setAway] = useState(false);
  const isPlaying = usePlayer(({ playing }) => playing);
  const jumps = usePlayer(state => state.jumps);
  const currentId = useView(state => state.currentId);
  const sought = useView(state => state.sought);

  /** `index` is -1 for a line that is not there. */
  function locate(lineId) {
    const index = rows.findIndex(row => row.id === lineId);
    const layout = index >= 0 && isLoaded && list.current.getLayout(index);
    if (!layout) {
      return { index: -1 };
    }
    const { height } = list.current.getWindowSize();
    const top =
      layout.y +
      list.current.getFirstItemOffset() -
      list.current.getAbsoluteLastScrollOffset();
    const bottom = top + layout.height;
    return {
      index,
      isWhole: top >= 0 && bottom <= height,
      isSeen: bottom > 0 && top < height,
      isNear: Math.abs(top) < 2 * height,
    };
  }

  function bringIntoSight(lineId, mayGlide = false) {
    const { index, isWhole, isNear } = locate(lineId);
    if (index >= 0 && !isWhole) {
      scrolledAt.current.byUs = Date.now();
      list.current.scrollToIndex({
        index,
        viewPosition: PLACE_ON_SCREEN,
        animated: mayGlide && isNear,
      });
    }
  }

  function comeBack() {
    setAway(false);
    bringIntoSight(view.getState().currentId);
  }

  useEffect(() => {
    function findCurrent({ position, jumps: count }) {
      const line =
        count > 0 &&
        lines.findLast(({ start }) => start <= position + MARGIN_SEC + 0.01);
      const id = line?.id ?? null;
      if (id !== view.getState().currentId) {
        view.setState({ currentId: id });
      }
    }
    findCurrent(player.store.getState());
    return player.store.subscribe(findCurrent);
  }, [lines, player, view]);

  const isFree = () => !editor.store.getState().line;
  const follow = useEffectEvent(() => {
    const isHandled = Date.now() - scrolledAt.current.byHand < SETTLE_MS;
    if (isPlaying && !isAway && !isHandled && isFree()) {
      bringIntoSight(currentId, true);
    }
  });
  const onJump = useEffectEvent(() => isFree() && comeBack());
  const onSought = useEffectEvent(
    () => sought && bringIntoSight(sought.lineId),
  );
  const hasLines = lines.length > 0;
  useEffect(() => {
    follow();
  }, [currentId]);
  useEffect(() => {
    onJump();
  }, [jumps, isLoaded, hasLines]);
  useEffect(() => {
    onSought();
  }, [sought, isLoaded]);

  function onScroll() {
    if (Date.now() - scrolledAt.current.byUs > SETTLE_MS) {
      scrolledAt.current.byHand = Date.now();
      setAway(locate(currentId).isSeen === false);
    }
  }

  return {
    isAway: isAway && isPlaying && isFree(),
    comeBack,
    listProps: {
      ref: list,
      onScroll,
      onLoad: () => setLoaded(true),
      // The keyboard takes room from the list, and must not hide the line being edited.
      onLayout: () =>
        !isFree() &&
        view.setState({ sought: { lineId: editor.store.getState().line.id } }),
    },
  };
}
