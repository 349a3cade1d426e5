import {useState, type ReactNode} from 'react';
import {useCurrentUser} from '../../hooks/useStore';
import {FacePhotoStep} from './components/FacePhotoStep';
import {IdentityStep} from './components/IdentityStep';

/** Registers a new user, resumes at a missing photo, or corrects an identity. */
export function RegisterScreen(): ReactNode {
  const user = useCurrentUser();
  const [isAtPhotoStep, setIsAtPhotoStep] = useState(
    user?.hasFacePhoto === false,
  );

  return isAtPhotoStep ? (
    <FacePhotoStep onEditDetails={() => setIsAtPhotoStep(false)} />
  ) : (
    <IdentityStep onSaved={() => setIsAtPhotoStep(true)} />
  );
}
