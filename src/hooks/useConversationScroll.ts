import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import { spacing } from '../config/theme';
import type { CoachMessage } from '../types/coach';

/** The list's padding and gap, plus a margin above the message. */
const VERTICAL_SPACING = spacing.sm + spacing.md + spacing.sm;

type MeasuredPart = 'list' | 'nextSteps' | 'newestMessage';

export interface ConversationScroll {
  listRef: RefObject<FlatList<CoachMessage> | null>;
  createLayoutHandler: (part: MeasuredPart) => (event: LayoutChangeEvent) => void;
}

/**
 * Scrolls an inverted list to its end when `newestMessageId` changes. With `isReading` it stops at
 * the first line of that message, so that a long reply is read from its start.
 */
export function useConversationScroll(
  newestMessageId: string | undefined,
  isReading: boolean,
): ConversationScroll {
  const listRef = useRef<FlatList<CoachMessage>>(null);
  const [heights, setHeights] = useState({ list: 0, nextSteps: 0, newestMessage: 0 });
  const overflow = heights.newestMessage + heights.nextSteps + VERTICAL_SPACING - heights.list;
  const offset = isReading && heights.list > 0 ? Math.max(0, overflow) : 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [newestMessageId, offset]);

  return {
    listRef,
    createLayoutHandler: part => event => {
      const { height } = event.nativeEvent.layout;
      setHeights(current => ({ ...current, [part]: height }));
    },
  };
}
