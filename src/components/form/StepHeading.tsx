import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from '../basic/AppText';
import {Column, PageHeading} from '../basic/Layout';
import {SegmentBar} from '../basic/SegmentBar';

interface StepHeadingProps {
  /** Counted from 1. */
  stepNumber: number;
  stepCount: number;
  title: string;
  hint?: string;
}

export function StepHeading({
  stepNumber,
  stepCount,
  title,
  hint,
}: StepHeadingProps): ReactNode {
  const {t} = useTranslation();
  const position = t('common.step', {current: stepNumber, total: stepCount});
  useAnnouncement(`${position}: ${title}`);
  return (
    <Column gap="sm">
      <SegmentBar
        filledCount={stepNumber}
        segmentCount={stepCount}
        color="primary"
        height={4}
      />
      <AppText variant="caption" color="muted">
        {position}
      </AppText>
      <PageHeading title={title} hint={hint} />
    </Column>
  );
}
