import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ServiceLocation} from '@lutong/contract';
import {
  Button,
  ChoiceChip,
  Column,
  Notice,
  Row,
  Section,
  SegmentedControl,
  Sheet,
} from '../../../components';
import {useMapHandOff, type MapHandOff} from '../useMapHandOff';
import {AddressCard} from './AddressCard';

function RouteChoices({handOff}: {handOff: MapHandOff}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <Section title={t('offices.navigate.app')}>
        <Row
          role="radiogroup"
          aria-label={t('offices.navigate.app')}
          gap="sm"
          isWrapping>
          {handOff.appIds.map(appId => (
            <ChoiceChip
              key={appId}
              label={t(`offices.navigate.apps.${appId}`)}
              isSelected={appId === handOff.appId}
              onPress={() => handOff.selectApp(appId)}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('offices.navigate.mode')}>
        <SegmentedControl
          label={t('offices.navigate.mode')}
          options={handOff.modes.map(value => ({
            value,
            label: t(`offices.navigate.modes.${value}`),
          }))}
          value={handOff.mode}
          onChange={handOff.selectMode}
        />
      </Section>
    </>
  );
}

interface NavigateSheetProps {
  office: ServiceLocation;
  onClose(): void;
}

export function NavigateSheet({
  office,
  onClose,
}: NavigateSheetProps): ReactNode {
  const {t} = useTranslation();
  const handOff = useMapHandOff(office);
  const [hasFailed, setHasFailed] = useState(false);
  if (handOff === undefined) {
    return null;
  }
  const canPlanRoute = handOff !== null && handOff.modes.length > 0;
  const limitation = handOff ? 'markerOnly' : 'noApp';
  const problem = hasFailed ? 'failed' : limitation;

  async function openApp(): Promise<void> {
    if (await handOff?.openApp()) {
      onClose();
    } else {
      setHasFailed(true);
    }
  }

  return (
    <Sheet title={office.name} onClose={onClose}>
      <Column gap="lg">
        {canPlanRoute && <RouteChoices handOff={handOff} />}
        {(hasFailed || !canPlanRoute) && (
          <>
            <Notice
              tone={hasFailed ? 'danger' : 'muted'}
              title={t(`offices.navigate.${problem}.title`)}
              detail={t(`offices.navigate.${problem}.detail`)}
            />
            <AddressCard office={office} />
          </>
        )}
        {handOff && (
          <Button
            icon="navigation-variant"
            label={t('offices.navigate.open', {
              app: t(`offices.navigate.apps.${handOff.appId}`),
            })}
            onPress={openApp}
          />
        )}
      </Column>
    </Sheet>
  );
}
