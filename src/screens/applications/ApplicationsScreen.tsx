import {useState, type ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {APPLICATION_FILTERS, type ApplicationFilter} from '@lutong/contract';
import {applicationsApi} from '../../api/applications';
import {
  Button,
  Column,
  EmptyState,
  ResourceList,
  SegmentedControl,
} from '../../components';
import {usePagedResource} from '../../hooks/useResource';
import {ApplicationCard} from './components/ApplicationCard';
import {DraftNotices} from './components/DraftNotices';

const FILTER_OPTIONS = ['all', ...APPLICATION_FILTERS] as const;

export function ApplicationsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<ApplicationFilter | 'all'>('all');
  const resource = usePagedResource(applicationsApi.listApplications, {
    query: filter === 'all' ? {} : {filter},
  });

  return (
    <ResourceList
      resource={resource}
      header={
        <Column>
          <SegmentedControl
            label={t('applications.filter')}
            options={FILTER_OPTIONS.map(value => ({
              value,
              label: t(`applications.filters.${value}`),
            }))}
            value={filter}
            onChange={value => setFilter(value)}
          />
          {filter !== 'closed' && <DraftNotices />}
        </Column>
      }
      renderItem={application => <ApplicationCard application={application} />}
      emptyState={
        <EmptyState
          icon="file-document-outline"
          title={t(`applications.empty.${filter}`)}
          hint={t('applications.emptyHint')}>
          <Column>
            <Button
              label={t('applications.startDeferral')}
              onPress={() => navigation.navigate('Deferrals')}
            />
            <Button
              variant="secondary"
              label={t('applications.startReplacement')}
              onPress={() => navigation.navigate('Replacement')}
            />
          </Column>
        </EmptyState>
      }
    />
  );
}
