import {
  VIOLATION_STATES,
  type Page,
  type VehicleDetail,
  type Violation,
  type ViolationDetail,
} from '@lutong/contract';
import {violationsApi} from '../../api/violations';
import {useResource, type Resource} from '../../hooks/useResource';
import {useStoreSelector} from '../../hooks/useStore';
import type {SavedResponse} from '../../store/savedResponses';

function listSavedViolations(cacheKey: string, data: unknown): Violation[] {
  if (cacheKey.startsWith('listViolations(')) {
    const {pages} = data as {pages: Page<Violation>[]};
    return pages.flatMap(page => page.items);
  }
  return cacheKey.startsWith('getVehicle(')
    ? (data as VehicleDetail).openViolations
    : [];
}

function findNewestListed(
  savedResponses: Record<string, SavedResponse>,
  violationId: string,
): {violation: Violation; savedAt: number} | undefined {
  return Object.entries(savedResponses)
    .flatMap(([cacheKey, {data, savedAt}]) =>
      listSavedViolations(cacheKey, data)
        .filter(violation => violation.id === violationId)
        .map(violation => ({violation, savedAt})),
    )
    .sort((first, second) => second.savedAt - first.savedAt)[0];
}

function getStateIndex(violation: Violation | undefined): number {
  return violation ? VIOLATION_STATES.indexOf(violation.state) : -1;
}

/**
 * Falls back to a saved list's row when the detail was never loaded or is in
 * an earlier state, so that every listed violation opens offline.
 */
export function useViolation(violationId: string): Resource<ViolationDetail> {
  const resource = useResource(violationsApi.getViolation, {
    params: {id: violationId},
  });
  const savedResponses = useStoreSelector(state => state.savedResponses);
  const offsetMs = useStoreSelector(state => state.clock.offsetMs);
  const listed = findNewestListed(savedResponses, violationId);

  if (
    !listed ||
    resource.error?.code === 'not_found' ||
    getStateIndex(resource.data) >= getStateIndex(listed.violation)
  ) {
    return resource;
  }
  return {
    ...resource,
    data: {...listed.violation, paymentStatus: null},
    updatedAt: listed.savedAt + offsetMs,
  };
}
