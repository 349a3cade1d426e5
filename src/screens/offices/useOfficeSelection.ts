import {useMemo, useRef, useState, type RefObject} from 'react';
import type {FlashListRef} from '@shopify/flash-list';
import {useReducedMotion} from 'react-native-reanimated';
import {getDistanceMeters} from '@lutong/contract';
import {useDevice} from '../../context/device';
import type {OfficeEntry} from './officeOrder';
import {MAX_MARKER_COUNT} from './plotLayout';

const MAX_GROUP_RADIUS_METERS = 150_000;

export interface OfficeSelection {
  listRef: RefObject<FlashListRef<OfficeEntry> | null>;
  selectedId: string | null;
  /** The offices that have a marker. They follow the cards on screen. */
  markedEntries: OfficeEntry[];
  selectCard(id: string): void;
  selectMarker(id: string): void;
  followVisibleCards(visibleEntries: OfficeEntry[]): void;
}

/** Splits the list into runs that are few and close enough to share a map. */
function groupEntries(entries: OfficeEntry[]): OfficeEntry[][] {
  const groups: [OfficeEntry, ...OfficeEntry[]][] = [];
  for (const entry of entries) {
    const group = groups[groups.length - 1];
    const fitsGroup =
      group &&
      group.length < MAX_MARKER_COUNT &&
      !entry.headingRegion &&
      getDistanceMeters(group[0].office, entry.office) <
        MAX_GROUP_RADIUS_METERS;
    if (fitsGroup) {
      group.push(entry);
    } else {
      groups.push([entry]);
    }
  }
  return groups;
}

export function useOfficeSelection(
  entries: OfficeEntry[] = [],
): OfficeSelection {
  const device = useDevice();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<OfficeEntry>>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [anchorId, setAnchorId] = useState<string>();
  const groups = useMemo(() => groupEntries(entries), [entries]);
  const markedEntries =
    groups.find(group => group.some(({id}) => id === anchorId)) ??
    groups[0] ??
    [];

  // A new filter or position gives a new order, in which the anchor is off screen.
  const [firstId, setFirstId] = useState(entries[0]?.id);
  if (firstId !== entries[0]?.id) {
    setFirstId(entries[0]?.id);
    setAnchorId(undefined);
  }

  function selectCard(id: string): void {
    device.triggerHaptic('selection');
    setSelectedId(id);
    setAnchorId(id);
  }

  return {
    listRef,
    selectedId,
    markedEntries,
    selectCard,
    selectMarker(id) {
      selectCard(id);
      listRef.current?.scrollToIndex({
        index: entries.findIndex(entry => entry.id === id),
        animated: !isMotionReduced,
      });
    },
    followVisibleCards(visibleEntries) {
      const [first] = visibleEntries;
      const isAnyMarked = visibleEntries.some(visible =>
        markedEntries.some(({id}) => id === visible.id),
      );
      if (first && !isAnyMarked) {
        setAnchorId(first.id);
      }
    },
  };
}
