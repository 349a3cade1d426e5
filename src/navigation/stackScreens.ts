import type {ComponentType} from 'react';
import type {ParseKeys} from 'i18next';
import {ApplicationDetailScreen} from '../screens/applications/ApplicationDetailScreen';
import {CodeScreen} from '../screens/auth/CodeScreen';
import {RegisterScreen} from '../screens/auth/RegisterScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {AbsencePlanScreen} from '../screens/deferrals/AbsencePlanScreen';
import {DeferralRequestScreen} from '../screens/deferrals/DeferralRequestScreen';
import {DeferralsScreen} from '../screens/deferrals/DeferralsScreen';
import {ExamBookingScreen} from '../screens/exams/ExamBookingScreen';
import {ExamsScreen} from '../screens/exams/ExamsScreen';
import {LicenceScreen} from '../screens/licence/LicenceScreen';
import {PlateCandidatesScreen} from '../screens/plates/PlateCandidatesScreen';
import {PlatePickScreen} from '../screens/plates/PlatePickScreen';
import {LocationsScreen} from '../screens/offices/LocationsScreen';
import {OfficeScreen} from '../screens/offices/OfficeScreen';
import {DeleteAccountScreen} from '../screens/profile/DeleteAccountScreen';
import {PrivacyScreen} from '../screens/profile/PrivacyScreen';
import {ReplacementScreen} from '../screens/replacement/ReplacementScreen';
import {AddVehicleScreen} from '../screens/vehicles/AddVehicleScreen';
import {VehicleDetailScreen} from '../screens/vehicles/VehicleDetailScreen';
import {VehiclesScreen} from '../screens/vehicles/VehiclesScreen';
import {HandleViolationScreen} from '../screens/violations/HandleViolationScreen';
import {PaymentScreen} from '../screens/violations/PaymentScreen';
import {ViolationDetailScreen} from '../screens/violations/ViolationDetailScreen';
import {ViolationsScreen} from '../screens/violations/ViolationsScreen';
import type {ScreenProps, StackParams} from '../types/navigation';
import {TabNavigator} from './TabNavigator';

export type SessionPhase = 'signedOut' | 'registering' | 'signedIn';

/** A screen without a title draws no header. */
type ScreenTable = {
  [Name in keyof StackParams]?: {
    component: ComponentType<ScreenProps<Name>>;
    title?: ParseKeys;
  };
};

const PUBLIC_SCREENS: ScreenTable = {
  Locations: {component: LocationsScreen, title: 'offices.title'},
  Office: {component: OfficeScreen, title: 'offices.detail.title'},
  Privacy: {component: PrivacyScreen, title: 'privacy.title'},
};

const REGISTRATION_SCREENS: ScreenTable = {
  Register: {component: RegisterScreen, title: 'register.title'},
  ...PUBLIC_SCREENS,
};

/** Each phase opens on its first screen. */
export const SCREENS_BY_PHASE: Record<SessionPhase, ScreenTable> = {
  signedOut: {
    Welcome: {component: SignInScreen},
    Code: {component: CodeScreen, title: 'signIn.title'},
    ...PUBLIC_SCREENS,
  },
  registering: REGISTRATION_SCREENS,
  signedIn: {
    Tabs: {component: TabNavigator},
    DeleteAccount: {component: DeleteAccountScreen, title: 'deletion.title'},
    Vehicles: {component: VehiclesScreen, title: 'vehicles.title'},
    AddVehicle: {component: AddVehicleScreen, title: 'vehicles.add'},
    VehicleDetail: {
      component: VehicleDetailScreen,
      title: 'vehicles.detailTitle',
    },
    Licence: {component: LicenceScreen, title: 'licence.title'},
    Deferrals: {component: DeferralsScreen, title: 'features.deferrals'},
    AbsencePlan: {component: AbsencePlanScreen, title: 'absence.title'},
    DeferralRequest: {
      component: DeferralRequestScreen,
      title: 'deferralRequest.title',
    },
    Replacement: {component: ReplacementScreen, title: 'replacement.title'},
    ApplicationDetail: {
      component: ApplicationDetailScreen,
      title: 'applications.detailTitle',
    },
    Violations: {component: ViolationsScreen, title: 'violations.title'},
    ViolationDetail: {
      component: ViolationDetailScreen,
      title: 'violations.detailTitle',
    },
    HandleViolation: {
      component: HandleViolationScreen,
      title: 'violations.handleTitle',
    },
    Payment: {component: PaymentScreen, title: 'payment.title'},
    Exams: {component: ExamsScreen, title: 'exams.title'},
    ExamBooking: {component: ExamBookingScreen, title: 'exams.bookingTitle'},
    PlatePick: {component: PlatePickScreen, title: 'plates.title'},
    PlateCandidates: {component: PlateCandidatesScreen, title: 'plates.title'},
    ...REGISTRATION_SCREENS,
  },
};
