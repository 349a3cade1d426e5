import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {
  convertDatum,
  isInServiceArea,
  type Coordinates,
} from '@lutong/contract';
import {useDevice} from '../../context/device';
import type {PositionResult} from '../../types/device';

/** GCJ-02. It is held in component state only, and is never stored. */
export interface UserPosition extends Coordinates {
  accuracyMeters: number;
}

type PositionProblem = 'requestable' | 'blocked' | 'disabled' | 'timeout';

type PositionState =
  | {status: 'located'; position: UserPosition}
  | {
      status: 'checking' | 'locating' | 'abroad' | PositionProblem;
      position?: undefined;
    };

export type Positioning = PositionState & {
  /** Prompts, opens Settings or retries, as `status` requires. */
  enableLocation(): Promise<void>;
};

function toPositionState(result: PositionResult): PositionState {
  if (result.status !== 'located') {
    return {status: result.status === 'denied' ? 'blocked' : result.status};
  }
  const {wgs84, accuracyMeters} = result;
  if (!isInServiceArea(wgs84)) {
    return {status: 'abroad'};
  }
  const position = {...convertDatum(wgs84, 'wgs84', 'gcj02'), accuracyMeters};
  return {status: 'located', position};
}

/** Reads the position on mount and on each return to the app. Only `enableLocation` prompts. */
export function usePosition(): Positioning {
  const {permissions, location} = useDevice();
  const [state, setState] = useState<PositionState>({status: 'checking'});
  const latestAttempt = useRef(0);

  const updatePosition = useCallback(async () => {
    const permission = await permissions.checkPermission('location');
    latestAttempt.current += 1;
    const attempt = latestAttempt.current;
    if (permission !== 'granted') {
      setState({
        status: permission === 'unavailable' ? 'disabled' : permission,
      });
      return;
    }
    setState(previous => (previous.position ? previous : {status: 'locating'}));
    const result = await location.getPosition();
    if (attempt === latestAttempt.current) {
      setState(toPositionState(result));
    }
  }, [permissions, location]);

  useEffect(() => {
    updatePosition();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        updatePosition();
      }
    });
    return () => subscription.remove();
  }, [updatePosition]);

  async function enableLocation(): Promise<void> {
    if (state.status === 'requestable') {
      await permissions.requestPermission('location');
    } else if (state.status === 'blocked') {
      await permissions.openSettings();
    } else if (state.status === 'disabled') {
      await location.openLocationSettings();
    }
    await updatePosition();
  }

  return {...state, enableLocation};
}
