import {useNavigation} from '@react-navigation/native';
import type {Reminder} from '@lutong/contract';
import {remindersApi} from '../../api/reminders';

/** Marks the reminder read and opens its record. */
export function useOpenReminder(): (reminder: Reminder) => void {
  const navigation = useNavigation();
  const [markRead] = remindersApi.markReminderRead.useMutation();

  function openRecord({kind, details, targetId}: Reminder): void {
    switch (kind) {
      case 'inspection_due':
      case 'insurance_due':
        return navigation.navigate('VehicleDetail', {vehicleId: targetId});
      case 'licence_expiry':
      case 'review_due':
      case 'medical_due':
      case 'points_high':
        return navigation.navigate('Licence');
      case 'new_violation':
        return navigation.navigate('ViolationDetail', {violationId: targetId});
      case 'application_update':
        return navigation.navigate('ApplicationDetail', {
          applicationId: targetId,
        });
      case 'account_notice':
        if (details.notice === 'vehicle_transferred') {
          return navigation.navigate('Vehicles');
        }
        if (details.notice === 'plate_hold_ended') {
          return navigation.navigate('PlatePick');
        }
        return details.notice === 'recovery_requested'
          ? navigation.navigate('Locations')
          : navigation.navigate('Tabs', {screen: 'Home'});
    }
  }

  return reminder => {
    if (!reminder.read) {
      markRead({params: {id: reminder.id}});
    }
    openRecord(reminder);
  };
}
