import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {examsApi} from '../../api/exams';
import {Button, EmptyState, ResourceList} from '../../components';
import {usePagedResource} from '../../hooks/useResource';
import type {ScreenProps} from '../../types/navigation';
import {BookingCard} from './components/BookingCard';

export function ExamsScreen({navigation}: ScreenProps<'Exams'>): ReactNode {
  const {t} = useTranslation();
  const resource = usePagedResource(examsApi.listExamBookings, {query: {}});
  return (
    <ResourceList
      resource={resource}
      renderItem={booking => <BookingCard booking={booking} />}
      emptyState={
        <EmptyState
          icon="school-outline"
          title={t('exams.emptyTitle')}
          hint={t('exams.emptyHint')}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('exams.book')}
          onPress={() => navigation.navigate('ExamBooking')}
        />
      }
    />
  );
}
