import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatReference} from '@lutong/contract';
import {useDevice} from '../../context/device';
import {useShowToast} from '../../context/toast';
import {AppText} from '../basic/AppText';
import {Card} from '../basic/Card';
import {IconButton} from '../basic/IconButton';
import {Column, Row} from '../basic/Layout';

export function ApplicationReference({
  reference,
}: {
  reference: string;
}): ReactNode {
  const {t} = useTranslation();
  const device = useDevice();
  const showToast = useShowToast();

  function copyReference(): void {
    device.copyText(reference);
    showToast(t('applications.referenceCopied'));
  }

  return (
    <Card>
      <Row>
        <Column gap="xs" isFlexible>
          <AppText variant="caption" color="muted">
            {t('applications.reference')}
          </AppText>
          <AppText variant="sheetTitle" selectable>
            {formatReference(reference)}
          </AppText>
        </Column>
        <IconButton
          icon="content-copy"
          label={t('applications.copyReference')}
          onPress={copyReference}
        />
      </Row>
    </Card>
  );
}
