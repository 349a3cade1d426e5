import type {ReactNode} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  findDisabledRegion,
  invoiceLookupSchema,
  type PlateCandidate,
} from '@lutong/contract';
import {platesApi} from '../../api/plates';
import {ResourceScreen, SubmitButton} from '../../components';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useResource} from '../../hooks/useResource';
import {useServerTime} from '../../hooks/useServerTime';
import {useSavedHome} from '../../hooks/useStore';
import {useSubmission} from '../../hooks/useSubmission';
import type {ScreenProps} from '../../types/navigation';
import {HoldSection} from './components/HoldCard';
import {InvoiceFields} from './components/InvoiceFields';

export function PlatePickScreen({
  navigation,
}: ScreenProps<'PlatePick'>): ReactNode {
  const {t} = useTranslation();
  const nowMs = useServerTime();
  const home = useSavedHome();
  const disabledRegion = home && findDisabledRegion(home, 'plate_pick');
  const resource = useResource(platesApi.listPlateHolds, {});
  const lookup = useSubmission(platesApi.openPlatePick);
  const form = useForm({
    resolver: zodResolver(invoiceLookupSchema),
    mode: 'onTouched',
    defaultValues: {invoiceNumber: '', vin: ''},
  });
  useDiscardGuard(form.formState.isDirty);

  // Includes a hold that ended early, so that its reason shows above the form.
  function isRecent(hold: PlateCandidate): boolean {
    return Date.parse(hold.heldUntil) > nowMs;
  }

  const openPlatePick = form.handleSubmit(async body => {
    const {data} = await lookup.submit({body});
    if (data && navigation.isFocused()) {
      form.reset(body);
      navigation.navigate('PlateCandidates', {pickId: data.id});
    }
  });

  return (
    <ResourceScreen
      resource={resource}
      renderFooter={() => (
        <SubmitButton
          label={t('plates.showNumbers')}
          gate={{
            needsVerification: true,
            feature: 'plate_pick',
            region: disabledRegion,
          }}
          submission={lookup}
          onPress={openPlatePick}
        />
      )}>
      {({items}) => (
        <>
          <HoldSection
            title={t('plates.recentHolds')}
            holds={items.filter(isRecent)}
          />
          <InvoiceFields form={form} />
          <HoldSection
            title={t('plates.earlierHolds')}
            holds={items.filter(hold => !isRecent(hold))}
          />
        </>
      )}
    </ResourceScreen>
  );
}
