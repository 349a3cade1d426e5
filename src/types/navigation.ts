import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';
import type {
  Feature,
  IsoDate,
  LocationDetail,
  Obligation,
  ReplacementApplication,
  PaymentPage,
} from '@lutong/contract';

export type TabParams = {
  Home: undefined;
  Applications: undefined;
  Reminders: undefined;
  Profile: undefined;
};

/** Why the user needs an office. */
export interface OfficeVisitPurpose {
  business?: Feature;
  region?: string;
  dueDate?: IsoDate;
}

export interface OfficeDistance {
  meters: number;
  isApproximate: boolean;
}

export type StackParams = {
  Welcome: undefined;
  Code: {phone: string; resendAt: string};
  Register: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Vehicles: undefined;
  AddVehicle: undefined;
  VehicleDetail: {vehicleId: string};
  Licence: undefined;

  Deferrals: undefined;
  AbsencePlan: {returnDate: IsoDate};
  DeferralRequest: {obligation: Obligation};
  Replacement: {rejected: ReplacementApplication} | undefined;
  ApplicationDetail: {applicationId: string};

  Locations: OfficeVisitPurpose | undefined;
  Office: {
    officeId: string;
    dueDate?: IsoDate;
    distance?: OfficeDistance;
    /** The list's copy of the office. */
    listed?: {data: LocationDetail; updatedAt: number};
  };

  Violations: undefined;
  ViolationDetail: {violationId: string};
  HandleViolation: {violationId: string};
  Payment: {violationId: string; page: PaymentPage};

  Exams: undefined;
  ExamBooking: undefined;
  PlatePick: undefined;
  PlateCandidates: {pickId: string};
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
