import {api, defineMutation, definePagedQuery, defineQuery} from './api';

export const examsApi = api.injectEndpoints({
  endpoints: build => ({
    listExamSites: defineQuery(build, 'listExamSites', ['Exams']),
    listExamDates: defineQuery(build, 'listExamDates', ['Exams']),
    listExamSlots: defineQuery(build, 'listExamSlots', ['Exams']),
    listExamBookings: definePagedQuery(build, 'listExamBookings', ['Exams']),
    bookExam: defineMutation(build, 'bookExam', ['Exams']),
    cancelExamBooking: defineMutation(build, 'cancelExamBooking', ['Exams']),
  }),
}).endpoints;
