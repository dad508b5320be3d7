import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import {useHardwareBack} from './useHardwareBack';
import {useLayout} from './useLayout';

/**
 * The selection of a SplitView: the chosen one of `itemIds`, or else the first. An item that is chosen in a
 * narrow window opens through `openDetailScreen`. One that is chosen in a wide window stays open if it narrows.
 */
export function useSplitSelection<Id>(
  itemIds: readonly Id[],
  openDetailScreen: (itemId: Id) => void,
) {
  const {isSplit} = useLayout();
  const [chosenId, setChosenId] = useState<Id | null>(null);
  const [isChosenInPane, setIsChosenInPane] = useState(false);
  const hasChoice = chosenId !== null && itemIds.includes(chosenId);
  const selectedId = hasChoice ? chosenId : itemIds[0];
  const isListCovered = !isSplit && hasChoice && isChosenInPane;

  const selectItem = useCallback(
    (itemId: Id) => {
      Keyboard.dismiss();
      setChosenId(itemId);
      setIsChosenInPane(isSplit);
      if (!isSplit) {
        openDetailScreen(itemId);
      }
    },
    [isSplit, openDetailScreen],
  );
  const showList = useCallback(() => setIsChosenInPane(false), []);
  useHardwareBack(isListCovered, showList);

  /** Using the first item's detail counts as choosing that item. */
  function chooseShownItem() {
    setChosenId(selectedId ?? null);
    setIsChosenInPane(true);
  }

  return {
    selectedId,
    selectItem,
    /** Changes the selection without opening a screen. */
    setChosenId,
    paneProps: {
      isListCovered,
      onShowList: showList,
      onDetailTouch: chooseShownItem,
    },
  };
}
