import type {ReactNode} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  createPatternSearchSchema,
  getPlateSerialLength,
  PLATE_WILDCARD,
  type PlatePick,
} from '@lutong/contract';
import {platesApi} from '../../../api/plates';
import {AppText, Card, FormTextField, SubmitButton} from '../../../components';
import {useShowToast} from '../../../context/toast';
import {useSubmission} from '../../../hooks/useSubmission';

export function PatternSearch({pick}: {pick: PlatePick}): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const search = useSubmission(platesApi.refreshPlateCandidates);
  const serialLength = getPlateSerialLength(pick.plateType);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(createPatternSearchSchema(pick.plateType)),
    mode: 'onTouched',
    defaultValues: {pattern: ''},
  });

  const searchNumbers = handleSubmit(async body => {
    const {data} = await search.submit({params: {id: pick.id}, body});
    if (data) {
      showToast(t('plates.patternMatches', {count: data.candidates.length}));
    }
  });

  return (
    <Card>
      <FormTextField
        control={control}
        name="pattern"
        label={t('plates.pattern')}
        placeholder={'88'.padStart(serialLength, PLATE_WILDCARD)}
        autoCapitalize="characters"
        keyboardType="ascii-capable"
      />
      <AppText variant="caption" color="muted">
        {t('plates.patternHint', {count: serialLength})}
      </AppText>
      <SubmitButton
        variant="secondary"
        label={t('plates.searchPattern')}
        gate={{feature: 'plate_custom', region: pick.region}}
        submission={search}
        isDisabled={pick.refreshesLeft === 0}
        onPress={searchNumbers}
      />
    </Card>
  );
}
