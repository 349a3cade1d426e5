import {useState} from 'react';
import {skipToken} from '@reduxjs/toolkit/query';
import {
  findSlotRefusal,
  type ExamDate,
  type ExamSiteList,
  type ExamSlot,
  type ExamSubject,
  type IsoDate,
  type Page,
} from '@lutong/contract';
import {examsApi} from '../../api/exams';
import {useResource, type Resource} from '../../hooks/useResource';
import {useToday} from '../../hooks/useServerTime';

export interface ExamChoices {
  subject?: ExamSubject;
  siteId?: string;
  date?: IsoDate;
  slotId?: string;
}

interface ExamSelection {
  choices: ExamChoices;
  setChoices(choices: ExamChoices): void;
  /** Its `updatedAt`, `error` and `refresh` cover the dates and slots too. */
  sites: Resource<ExamSiteList>;
  dates: Resource<Page<ExamDate>>;
  slots: Resource<Page<ExamSlot>>;
  /** The chosen slot, for as long as it is bookable. */
  slot: ExamSlot | undefined;
}

export function useExamSelection(): ExamSelection {
  const today = useToday();
  const [choices, setChoices] = useState<ExamChoices>({});
  const {subject, siteId, date, slotId} = choices;
  const datesQuery = subject && siteId ? {subject, siteId} : null;
  const slotsQuery = datesQuery && date ? {...datesQuery, date} : null;
  const sites = useResource(examsApi.listExamSites, {});
  const dates = useResource(
    examsApi.listExamDates,
    datesQuery ? {query: datesQuery} : skipToken,
  );
  const slots = useResource(
    examsApi.listExamSlots,
    slotsQuery ? {query: slotsQuery} : skipToken,
  );

  return {
    choices,
    setChoices,
    sites: {
      ...sites,
      updatedAt: slots.updatedAt ?? dates.updatedAt ?? sites.updatedAt,
      error: sites.error ?? dates.error ?? slots.error,
      refresh: () =>
        Promise.all([
          sites.refresh(),
          datesQuery && dates.refresh(),
          slotsQuery && slots.refresh(),
        ]),
    },
    dates,
    slots,
    slot: slots.data?.items.find(
      slot => slot.id === slotId && !findSlotRefusal(slot, today),
    ),
  };
}
