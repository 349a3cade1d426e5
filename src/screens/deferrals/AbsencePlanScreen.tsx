import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ResourceScreen, SelectField} from '../../components';
import {formatDate} from '../../i18n/format';
import type {ScreenProps} from '../../types/navigation';
import {AbsenceDeadlines} from './components/AbsenceDeadlines';
import {ReturnDateSheet} from './components/ReturnDateSheet';
import {useDeferralOverview} from './useDeferralOverview';

export function AbsencePlanScreen({
  route,
  navigation,
}: ScreenProps<'AbsencePlan'>): ReactNode {
  const {t} = useTranslation();
  const resource = useDeferralOverview();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {returnDate} = route.params;

  return (
    <ResourceScreen resource={resource}>
      {overview => (
        <>
          <SelectField
            label={t('absence.until')}
            icon="calendar-month-outline"
            value={formatDate(returnDate)}
            onPress={() => setIsSheetOpen(true)}
          />
          <AbsenceDeadlines overview={overview} returnDate={returnDate} />
          {isSheetOpen && (
            <ReturnDateSheet
              value={returnDate}
              onSelect={date => navigation.setParams({returnDate: date})}
              onClose={() => setIsSheetOpen(false)}
            />
          )}
        </>
      )}
    </ResourceScreen>
  );
}
