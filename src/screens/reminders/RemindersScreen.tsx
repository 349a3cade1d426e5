import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {remindersApi} from '../../api/reminders';
import {EmptyState, ResourceList} from '../../components';
import {usePagedResource} from '../../hooks/useResource';
import {ReminderCard} from './components/ReminderCard';
import {useOpenReminder} from './useOpenReminder';

export function RemindersScreen(): ReactNode {
  const {t} = useTranslation();
  const resource = usePagedResource(remindersApi.listReminders, {query: {}});
  const openReminder = useOpenReminder();
  return (
    <ResourceList
      resource={resource}
      renderItem={reminder => (
        <ReminderCard
          reminder={reminder}
          onPress={() => openReminder(reminder)}
        />
      )}
      emptyState={
        <EmptyState
          icon="bell-outline"
          title={t('reminders.emptyTitle')}
          hint={t('reminders.emptyHint')}
        />
      }
    />
  );
}
