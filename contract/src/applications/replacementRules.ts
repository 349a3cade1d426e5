import type {LicenceStatus} from '../licence/schemas';
import type {VehicleStatus} from '../vehicles/schemas';
import type {ReplacementKind} from './kinds';

export function isPhotoRequired(kind: ReplacementKind): boolean {
  return kind === 'reissue_plate' || kind === 'reissue_licence';
}

/** Why nothing is reissued for a record with `status`, or null. */
export function findReplacementRefusal(
  status: LicenceStatus | VehicleStatus,
): 'licence_revoked' | 'vehicle_scrapped' | null {
  if (status === 'revoked') {
    return 'licence_revoked';
  }
  return status === 'scrapped' ? 'vehicle_scrapped' : null;
}
