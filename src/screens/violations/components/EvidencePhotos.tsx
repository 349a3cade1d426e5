import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {violationsApi} from '../../../api/violations';
import {AppText, RemotePhoto, Row, Section} from '../../../components';

const THUMBNAIL_SIZE = 104;

export function EvidencePhotos({photoIds}: {photoIds: string[]}): ReactNode {
  const {t} = useTranslation();
  return (
    <Section title={t('violations.evidence')}>
      {photoIds.length === 0 ? (
        <AppText color="muted">{t('violations.noEvidence')}</AppText>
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
