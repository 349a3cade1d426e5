import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {overlayClosed, overlayOpened} from '../store/runtime';
import {useAnnouncement} from './useAnnouncement';
import {useStoreDispatch} from './useStore';

/**
 * Hides the screens from screen readers while the caller is mounted. `aria-modal`
 * cannot: TalkBack ignores it, and VoiceOver applies it to sibling views only.
 */
export function useModalOverlay(title: string): void {
  const dispatch = useStoreDispatch();
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    dispatch(overlayOpened());
    return () => {
      dispatch(overlayClosed());
    };
  }, [dispatch]);
}
