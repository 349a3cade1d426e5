import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Violation} from '@lutong/contract';
import {violationsApi} from '../../../api/violations';
import {
  FindOfficeButton,
  Notice,
  RemotePhoto,
  Row,
  Section,
} from '../../../components';

const THUMBNAIL_SIZE = 104;

export function EvidencePhotos({violation}: {violation: Violation}): ReactNode {
  const {t} = useTranslation();
  const photoIds = violation.evidencePhotos;
  return (
    <Section title={t('violations.evidence')}>
      {photoIds.length === 0 ? (
        <Notice
          tone="muted"
          icon="image-off-outline"
          title={t('violations.noEvidence')}
          detail={t('violations.noEvidenceHint')}>
          <FindOfficeButton business="violations" region={violation.region} />
        </Notice>
      ) : (
        <Row isWrapping>
          {photoIds.map((id, index) => (
            <RemotePhoto
              key={id}
              endpoint={violationsApi.getEvidencePhoto}
              id={id}
              title={t('violations.evidencePhoto', {number: index + 1})}
              size={THUMBNAIL_SIZE}
            />
          ))}
        </Row>
      )}
    </Section>
  );
}
